import {
	OAuthProvider,
	onAuthStateChanged,
	signInWithCredential,
	signInWithCustomToken,
	signOut,
	type Auth,
} from "firebase/auth"
import type { AppDependencies } from "../../adapters/dependencies"
import {
	getUserKey,
	readStoredValue,
	removeStoredValues,
	writeStoredValue,
} from "../../adapters/storedValues"
import { createUserProfileSchema } from "../../domain/account/profile"
import type { SignInCredential } from "../../domain/auth/identity"
import { sessionSchema, type AuthProvider, type Session } from "../../domain/auth/user"
import { AppError, toFailure, type FailureReason } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { applyRequestTimeout } from "../../helpers/timeout"
import { api } from "../../store/api"
import type { AppThunk } from "../../store/createAppStore"
import { selectSession, setSession } from "../../store/sessionSlice"
import { defineRequest } from "../callables"
import {
	deleteAccountWork,
	deleteExpiredWork,
	deleteUnreferencedFiles,
	readUnsentWork,
	reclaimAccountWork,
} from "./unsentWork"

export const SESSION_KEY = "session"

/** Failures that a retry alone does not fix. Every other one is reported as "sign-in-failed". */
const ACTIONABLE_REASONS: FailureReason[] = ["popup-blocked", "storage-full", "account-being-deleted"]

const createUserProfile = defineRequest("createUserProfile", createUserProfileSchema, sessionSchema)

async function exchangeCredential(auth: Auth, credential: SignInCredential): Promise<void> {
	if (credential.kind === "customToken") {
		await signInWithCustomToken(auth, credential.token)
	} else {
		const { providerId, idToken, rawNonce } = credential
		await signInWithCredential(
			auth,
			new OAuthProvider(providerId).credential({ idToken, rawNonce: rawNonce ?? undefined }),
		)
	}
}

async function createSession(dependencies: AppDependencies, credential: SignInCredential): Promise<Session> {
	await exchangeCredential(dependencies.auth, credential)
	const fallbackName = credential.kind === "idToken" ? credential.displayName : ""
	return createUserProfile(dependencies, { fallbackName })
}

/** Removes an ended session and its copies of the server's data from the device. Unsent work stays. */
function removeStoredSession(userId: string): AppThunk<Promise<void>> {
	return async (_dispatch, _getState, { dependencies, queryCache }) => {
		const { storage, deviceFiles, notifier } = dependencies
		await Promise.all([
			queryCache.evictEntries(() => true),
			deviceFiles.clearArea("downloads"),
			notifier.dismissAll(),
			deleteUnreferencedFiles(dependencies),
		])
		// Another tab of the browser may have stored the next account's session by now.
		const storedUserId = (await readStoredValue(storage, SESSION_KEY, sessionSchema))?.userId
		if (storedUserId !== userId) return
		await deleteExpiredWork(dependencies)
		// Removed last: if the app stops before this line, the next start repeats the cleanup.
		await storage.removeItem(SESSION_KEY)
	}
}

function startSession(credential: SignInCredential): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { dependencies }) => {
		const { auth, storage } = dependencies
		try {
			const session = await applyRequestTimeout(createSession(dependencies, credential))
			// A session that is still stored belongs to a sign-out that did not finish.
			const previous = await readStoredValue(storage, SESSION_KEY, sessionSchema)
			if (previous && previous.userId !== session.userId) await dispatch(removeStoredSession(previous.userId))
			await reclaimAccountWork(dependencies, session.userId)
			await writeStoredValue(storage, SESSION_KEY, session)
			dispatch(setSession(session))
		} catch (error) {
			const userId = auth.currentUser?.uid
			await signOut(auth)
			if (userId && toFailure(error).reason === "account-being-deleted")
				await deleteAccountWork(dependencies, userId)
			throw error
		}
	}
}

/** Resolves without a session when the user cancels. */
export function signInWithProvider(provider: AuthProvider): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { dependencies }) => {
		try {
			const credential = await dependencies.oauthClient.authorize(provider)
			if (credential) await dispatch(startSession(credential))
		} catch (error) {
			if (ACTIONABLE_REASONS.includes(toFailure(error).reason)) throw error
			logError(error)
			throw new AppError("sign-in-failed", `sign-in with provider ${provider} failed: ${String(error)}`)
		}
	}
}

function resetSessionState(): AppThunk {
	return (dispatch) => {
		dispatch(setSession(null))
		dispatch(api.util.resetApiState())
	}
}

/** Signs out and removes everything of the account from this device, unsent work included. */
export function endSession(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { dependencies: { auth, storage } }) => {
		const session = selectSession(getState())
		if (!session) return
		dispatch(resetSessionState())
		// Removed first: after an interruption, the next start cannot tell a sign-out from a revoked token.
		await removeStoredValues(storage, getUserKey(session.userId, "")).finally(() => signOut(auth))
		await dispatch(removeStoredSession(session.userId))
	}
}

/**
 * Restores the session from disk, because Firebase Auth awaits a network reply before it reports its
 * user. The session ends when Auth reports another user or none; `onWorkKept` is then called if unsent
 * work awaits the account's next sign-in. Returns the unsubscribe function.
 */
export function restoreSession(onWorkKept: () => void): AppThunk<() => void> {
	return (dispatch, getState, { dependencies }) => {
		const { auth, storage } = dependencies
		const restoration = readStoredValue(storage, SESSION_KEY, sessionSchema)
			.catch(logError)
			.then((session) => {
				dispatch(setSession(session ?? null))
				deleteExpiredWork(dependencies, session?.userId).catch(logError)
			})

		async function handleAuthChange(): Promise<void> {
			await restoration
			const session = selectSession(getState())
			if (!session || session.userId === auth.currentUser?.uid) return
			dispatch(resetSessionState())
			await dispatch(removeStoredSession(session.userId))
			if ((await readUnsentWork(storage, session.userId)).length > 0) onWorkKept()
		}
		return onAuthStateChanged(auth, () => void handleAuthChange().catch(logError))
	}
}
