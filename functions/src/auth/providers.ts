import { invariant } from "es-toolkit"
import { getAuth } from "firebase-admin/auth"
import { hash } from "node:crypto"
import {
	getNameFromAppleUser,
	getNameFromClaims,
	hasTeacherClaim,
} from "../../../domain/account/providerClaims"
import type { SignInCredential } from "../../../domain/auth/identity"
import type { AuthProvider } from "../../../domain/auth/user"
import { adminApp } from "../admin"
import { storeAppleToken } from "./appleTokens"
import type { VerifiedGrant } from "./openIdConnect"

interface ProviderDefinition {
	/** A `prompt` stops the browser's existing session from signing in the previous user of a shared device. */
	authorizationParameters: Record<string, string>
	/** The `error` value that means only that the user cancelled. */
	cancelError?: string
	createCredential: (grant: VerifiedGrant) => Promise<SignInCredential>
}

async function createCustomToken(
	{ attempt: { provider }, claims: { iss, sub } }: VerifiedGrant,
	customClaims: { name: string; isTeacher?: true },
): Promise<SignInCredential> {
	// A subject is unique only within its issuer, and may hold characters that a document ID cannot.
	const userId = `${provider}-${hash("sha256", JSON.stringify([iss, sub])).slice(0, 32)}`
	const token = await getAuth(adminApp).createCustomToken(userId, { ...customClaims, authProvider: provider })
	return { kind: "customToken", token }
}

async function createTeacherCredential(grant: VerifiedGrant): Promise<SignInCredential> {
	const { teacherClaim } = grant.settings
	invariant(teacherClaim, "SIGN_IN_SETTINGS.providers.education.teacherClaim is missing")
	// Many providers release profile and role claims only through the UserInfo endpoint.
	const claims = { ...(await grant.fetchUserInfo()), ...grant.claims }
	if (!hasTeacherClaim(claims, teacherClaim))
		throw new Error(`claim ${teacherClaim.path.join(".")} has none of the configured teacher values`)
	return createCustomToken(grant, { name: getNameFromClaims(claims), isTeacher: true })
}

async function createAppleCredential({
	idToken,
	refreshToken,
	claims,
	attempt,
}: VerifiedGrant): Promise<SignInCredential> {
	if (refreshToken) await storeAppleToken(claims.sub, refreshToken)
	return {
		kind: "idToken",
		providerId: "apple.com",
		idToken,
		rawNonce: attempt.rawNonce,
		displayName: getNameFromAppleUser(new URLSearchParams(attempt.authorizationResponse).get("user") ?? ""),
	}
}

/** All that differs between providers, apart from the operator's settings. */
export const PROVIDERS: Record<AuthProvider, ProviderDefinition> = {
	education: {
		// No cancelError: a school's provider also answers access_denied for an account that it excludes.
		authorizationParameters: { scope: "openid profile", prompt: "login" },
		createCredential: createTeacherCredential,
	},
	google: {
		authorizationParameters: { scope: "openid profile", prompt: "select_account" },
		cancelError: "access_denied",
		createCredential: async ({ idToken, claims }) => ({
			kind: "idToken",
			providerId: "google.com",
			idToken,
			rawNonce: null,
			displayName: getNameFromClaims(claims),
		}),
	},
	apple: {
		authorizationParameters: { scope: "openid name", response_mode: "form_post" },
		cancelError: "user_cancelled_authorize",
		createCredential: createAppleCredential,
	},
	kakao: {
		authorizationParameters: { scope: "openid profile_nickname", prompt: "select_account" },
		cancelError: "access_denied",
		createCredential: (grant) => createCustomToken(grant, { name: getNameFromClaims(grant.claims) }),
	},
}
