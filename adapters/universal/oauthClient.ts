import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto"
import { openAuthSessionAsync } from "expo-web-browser"
import { httpsCallableFromURL, type Functions } from "firebase/functions"
import { z } from "zod"
import { signInResultSchema, type SignInResult, type SignInStart } from "../../domain/account/signInProtocol"
import { signInCredentialSchema } from "../../domain/auth/identity"
import { AppError } from "../../domain/failures"
import { applyRequestTimeout } from "../../helpers/timeout"
import type { OAuthClient } from "../oauthClient"

interface OAuthClientOptions {
	functions: Functions
	/** The URL that a function's name is appended to. */
	functionsUrl: string
	returnUrl: string
}

const popupBlockedErrorSchema = z.object({ code: z.literal("ERR_WEB_BROWSER_BLOCKED") })

async function createDeviceSecret(): Promise<{ deviceSecret: string; secretHash: string }> {
	const deviceSecret = randomUUID()
	return { deviceSecret, secretHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, deviceSecret) }
}

async function openProviderPage(functionsUrl: string, start: SignInStart): Promise<SignInResult> {
	try {
		const startUrl = `${functionsUrl}/startSignIn?${new URLSearchParams(start)}`
		const session = await openAuthSessionAsync(startUrl, start.returnUrl)
		if (session.type !== "success") return { status: "cancelled" }
		return signInResultSchema.parse(Object.fromEntries(new URL(session.url).searchParams))
	} catch (error) {
		if (popupBlockedErrorSchema.safeParse(error).success) throw new AppError("popup-blocked", String(error))
		throw error
	}
}

/** Signs in through the system browser on a phone, and through a popup on the PC. */
export function createOAuthClient({ functions, functionsUrl, returnUrl }: OAuthClientOptions): OAuthClient {
	const redeemSignInCode = httpsCallableFromURL(functions, `${functionsUrl}/redeemSignInCode`)
	// Hashing is asynchronous, and browsers may block a popup that opens in a later task than its click.
	let nextSecret = createDeviceSecret()

	return {
		async authorize(provider) {
			const { deviceSecret, secretHash } = await nextSecret
			nextSecret = createDeviceSecret()
			const result = await openProviderPage(functionsUrl, { provider, returnUrl, secretHash })
			if (result.status === "cancelled") return null
			if (result.status !== "authorized")
				throw new AppError("sign-in-failed", `the return URL has status ${result.status}`)
			const response = await applyRequestTimeout(redeemSignInCode({ code: result.code, deviceSecret }))
			return signInCredentialSchema.parse(response.data)
		},
	}
}
