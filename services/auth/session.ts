import {
	OAuthProvider,
	onAuthStateChanged,
	signInWithCredential,
	signInWithCustomToken,
	signOut,
	type Auth,
} from "firebase/auth"
import { z } from "zod"
import type { SignInCredential } from "../../domain/auth/identity"
import { sessionSchema, type AuthProvider } from "../../domain/auth/user"
import { AppError } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { applyRequestTimeout } from "../../helpers/timeout"
import { api } from "../../store/api"
import type { AppThunk } from "../../store/createAppStore"
import { selectSession, setSession } from "../../store/sessionSlice"
import { getUserKey, readStoredValue, removeStoredValues, writeStoredValue } from "../../store/storedValues"
import { defineRequest } from "../callables"

export const SESSION_KEY = "session"

const createUserProfile = defineRequest("createUserProfile", z.null(), sessionSchema)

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

/** Resolves without a session when the user cancels. Every failure has the reason "sign-in-failed". */
export function signInWithProvider(provider: AuthProvider): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { dependencies }) => {
		const { auth, oauthClient, storage } = dependencies
		try {
			const credential = await oauthClient.authorize(provider)
			if (!credential) return
			await applyRequestTimeout(exchangeCredential(auth, credential))
			const session = await applyRequestTimeout(createUserProfile(dependencies, null))
			await writeStoredValue(storage, SESSION_KEY, session)
			dispatch(setSession(session))
		} catch (error) {
			await signOut(auth)
			throw new AppError("sign-in-failed", `sign-in with provider ${provider} failed: ${String(error)}`)
		}
	}
}

/** Signs out and removes everything of the account from this device, unsent writes included. */
export function endSession(): AppThunk<Promise<void>> {
	return async (
		dispatch,
		getState,
		{ dependencies: { auth, storage, deviceFiles, notifier }, queryCache },
	) => {
		const session = selectSession(getState())
		if (!session) return
		dispatch(setSession(null))
		dispatch(api.util.resetApiState())
		await signOut(auth)
		await Promise.all([
			queryCache.evictEntries(() => true),
			removeStoredValues(storage, getUserKey(session.userId, "")),
			deviceFiles.clearArea("downloads"),
			deviceFiles.clearArea("uploads"),
			notifier.dismissAll(),
		])
		// Removed last: if the app stops before this line, the next start repeats the cleanup.
		await storage.removeItem(SESSION_KEY)
	}
}

/**
 * Restores the session from disk, because Firebase Auth awaits a network reply before it reports its
 * user. The session ends when Auth reports another user or none. Returns the unsubscribe function.
 */
export function restoreSession(): AppThunk<() => void> {
	return (dispatch, getState, { dependencies: { auth, storage } }) => {
		const restoration = readStoredValue(storage, SESSION_KEY, sessionSchema)
			.catch(logError)
			.then((session) => dispatch(setSession(session ?? null)))
		return onAuthStateChanged(auth, async () => {
			await restoration
			const session = selectSession(getState())
			if (session && session.userId !== auth.currentUser?.uid) await dispatch(endSession()).catch(logError)
		})
	}
}
