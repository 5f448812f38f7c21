import { getDoc } from "firebase/firestore"
import type { AppDependencies } from "../../adapters/dependencies"
import { readStoredValue } from "../../adapters/storedValues"
import { sessionSchema, userSchema } from "../../domain/auth/user"
import { parseDocument } from "../../domain/documents"
import type { NotificationRequest } from "../../domain/notifications/notificationRequest"
import { logError } from "../../helpers/logError"
import type { AppThunk } from "../../store/createAppStore"
import { getProfileRef } from "../auth/profile"
import { SESSION_KEY } from "../auth/session"
import type { ServiceContext } from "../context"

function showMessage(
	{ notifier }: AppDependencies,
	message: NotificationRequest,
	isSoundEnabled: boolean,
): Promise<void> {
	return notifier.showNotification({ ...message, isSilent: message.isSilent || !isSoundEnabled })
}

/** Raises no notification for `path` until the returned function is called. */
export function suppressNotifications(path: string): AppThunk<() => void> {
	return (_dispatch, _getState, { suppressedPaths }) => {
		suppressedPaths.push(path)
		return () => suppressedPaths.splice(suppressedPaths.indexOf(path), 1)
	}
}

export function showUnlessSuppressed(
	message: NotificationRequest,
	isSoundEnabled: boolean,
): AppThunk<Promise<void>> {
	return async (_dispatch, _getState, { dependencies, suppressedPaths }) => {
		if (!suppressedPaths.includes(message.path)) await showMessage(dependencies, message, isSoundEnabled)
	}
}

/** False when the profile cannot be read, because the gateway returns each message only once. */
async function fetchIsSoundEnabled(context: ServiceContext): Promise<boolean> {
	try {
		return parseDocument(userSchema, await getDoc(getProfileRef(context))).isSoundEnabled
	} catch (error) {
		logError(error)
		return false
	}
}

/** The check that runs while the app is closed. */
export async function showUndeliveredNotifications(dependencies: AppDependencies): Promise<void> {
	const session = await readStoredValue(dependencies.storage, SESSION_KEY, sessionSchema)
	if (!session) return
	const messages = await dependencies.pushGateway.fetchUndelivered(session.userId)
	// Most checks find nothing, and they are the app's most frequent billed reads.
	if (messages.length === 0) return
	const isSoundEnabled = await fetchIsSoundEnabled({ ...dependencies, userId: session.userId })
	for (const message of messages) await showMessage(dependencies, message, isSoundEnabled)
}
