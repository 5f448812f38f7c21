import { invariant } from "es-toolkit"
import { importPKCS8, SignJWT } from "jose"
import { hash } from "node:crypto"
import * as client from "openid-client"
import type { ProviderClaims } from "../../../domain/account/providerClaims"
import type { SignInStart } from "../../../domain/account/signInProtocol"
import type { AuthProvider } from "../../../domain/auth/user"
import { storeAttempt, type AuthorizedAttempt } from "./signInRecords"
import { readProviderSettings, type ProviderSettings } from "./signInSettings"

const PROVIDER_TIMEOUT_SEC = 10

/** The result of a code exchange whose ID token has passed every check. */
export interface VerifiedGrant {
	attempt: AuthorizedAttempt
	settings: ProviderSettings
	idToken: string
	refreshToken: string | undefined
	claims: client.IDToken
	/** Resolves with no claims when the provider has no UserInfo endpoint. */
	fetchUserInfo: () => Promise<ProviderClaims>
}

async function resolveClientSecret({ issuer, clientId, clientSecret }: ProviderSettings): Promise<string> {
	if (typeof clientSecret === "string") return clientSecret
	return new SignJWT({ iss: clientSecret.teamId, sub: clientId, aud: new URL(issuer).origin })
		.setProtectedHeader({ alg: "ES256", kid: clientSecret.keyId })
		.setIssuedAt()
		.setExpirationTime("5 minutes")
		.sign(await importPKCS8(clientSecret.privateKey, "ES256"))
}

async function discoverProvider(settings: ProviderSettings): Promise<client.Configuration> {
	const clientSecret = await resolveClientSecret(settings)
	const clientAuth =
		settings.clientAuthMethod === "client_secret_basic"
			? client.ClientSecretBasic(clientSecret)
			: client.ClientSecretPost(clientSecret)
	return client.discovery(new URL(settings.issuer), settings.clientId, undefined, clientAuth, {
		timeout: PROVIDER_TIMEOUT_SEC,
		// Verifies the ID token's signature. By default the library relies on TLS alone.
		execute: [client.enableNonRepudiationChecks],
	})
}

/** Stores a new attempt and returns the provider's authorization URL for it. */
export async function createAuthorizationUrl(
	start: SignInStart,
	providerParameters: Record<string, string>,
): Promise<string> {
	const settings = readProviderSettings(start.provider)
	const configuration = await discoverProvider(settings)
	const codeVerifier = client.randomPKCECodeVerifier()
	const rawNonce = client.randomNonce()
	return client.buildAuthorizationUrl(configuration, {
		...providerParameters,
		...(settings.scope && { scope: settings.scope }),
		redirect_uri: settings.redirectUri,
		state: await storeAttempt({ ...start, codeVerifier, rawNonce }),
		// Firebase Auth expects the nonce in Apple's ID token to be the SHA-256 of the raw nonce.
		nonce: hash("sha256", rawNonce),
		code_challenge: await client.calculatePKCECodeChallenge(codeVerifier),
		code_challenge_method: "S256",
	}).href
}

/** Exchanges the provider's code and verifies the ID token's signature, issuer, audience, expiry and nonce. */
export async function exchangeAuthorizationCode(attempt: AuthorizedAttempt): Promise<VerifiedGrant> {
	const settings = readProviderSettings(attempt.provider)
	const configuration = await discoverProvider(settings)
	const responseUrl = new URL(`?${attempt.authorizationResponse}`, settings.redirectUri)
	const tokens = await client.authorizationCodeGrant(configuration, responseUrl, {
		pkceCodeVerifier: attempt.codeVerifier,
		expectedState: attempt.state,
		expectedNonce: hash("sha256", attempt.rawNonce),
	})
	const claims = tokens.claims()
	invariant(claims && tokens.id_token, `the token response of provider ${attempt.provider} has no id_token`)
	const fetchUserInfo = async (): Promise<ProviderClaims> =>
		configuration.serverMetadata().userinfo_endpoint
			? client.fetchUserInfo(configuration, tokens.access_token, claims.sub)
			: {}
	return {
		attempt,
		settings,
		idToken: tokens.id_token,
		refreshToken: tokens.refresh_token,
		claims,
		fetchUserInfo,
	}
}

/** RFC 7009. The provider also accepts a token that is already invalid. */
export async function revokeRefreshToken(provider: AuthProvider, refreshToken: string): Promise<void> {
	const configuration = await discoverProvider(readProviderSettings(provider))
	await client.tokenRevocation(configuration, refreshToken, { token_type_hint: "refresh_token" })
}

/** Messages only: the error objects of openid-client carry the token's claims, which must not be logged. */
export function formatErrorChain(error: unknown): string {
	if (error instanceof client.ResponseBodyError) return `the provider responded with error ${error.error}`
	if (!(error instanceof Error)) return String(error)
	return error.cause instanceof Error ? `${error.message}: ${formatErrorChain(error.cause)}` : error.message
}
