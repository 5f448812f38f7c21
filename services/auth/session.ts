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

function deleteLocalData(userId: string): AppThunk<Promise<unknown>> {
	return (_dispatch, _getState, { dependencies: { storage, deviceFiles, notifier }, queryCache }) =>
		Promise.all([
			queryCache.evictEntries(() => true),
			removeStoredValues(storage, getUserKey(userId, "")),
			deviceFiles.clearArea("downloads"),
			deviceFiles.clearArea("uploads"),
			notifier.dismissAll(),
		])
}

function startSession(credential: SignInCredential): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { dependencies }) => {
		const { auth, storage } = dependencies
		try {
			const session = await applyRequestTimeout(createSession(dependencies, credential))
			// A session that is still stored belongs to a sign-out that did not finish.
			const previous = await readStoredValue(storage, SESSION_KEY, sessionSchema)
			if (previous && previous.userId !== session.userId) await dispatch(deleteLocalData(previous.userId))
			await writeStoredValue(storage, SESSION_KEY, session)
			dispatch(setSession(session))
		} catch (error) {
			await signOut(auth)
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
			throw new AppError("sign-in-failed", `sign-in with provider ${provider} failed: ${String(error)}`)
		}
	}
}

/** Signs out and removes everything of the account from this device, unsent writes included. */
export function endSession(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { dependencies: { auth, storage } }) => {
		const session = selectSession(getState())
		if (!session) return
		dispatch(setSession(null))
		dispatch(api.util.resetApiState())
		await signOut(auth)
		await dispatch(deleteLocalData(session.userId))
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
