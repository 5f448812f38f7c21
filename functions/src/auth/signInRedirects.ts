import { logger } from "firebase-functions"
import { onRequest, type HttpsFunction, type Request } from "firebase-functions/https"
import { z } from "zod"
import {
	isAllowedReturnUrl,
	signInStartSchema,
	type SignInResult,
} from "../../../domain/account/signInProtocol"
import { getFailureMessage } from "../../../domain/failures"
import { createAuthorizationUrl } from "./openIdConnect"
import { PROVIDERS } from "./providers"
import { consumeAttempt, issueSignInCode } from "./signInRecords"
import { readSignInSettings, signInSettingsSecret } from "./signInSettings"

const parameterSchema = z.string().max(4096)

const authorizationResponseSchema = z.object({
	state: parameterSchema,
	code: parameterSchema.optional(),
	iss: parameterSchema.optional(),
	error: parameterSchema.optional(),
	user: parameterSchema.optional(),
})

/** An endpoint that a browser visits. If `resolveLocation` throws, there is no trusted URL to return to. */
function defineRedirectEndpoint(resolveLocation: (request: Request) => Promise<string>): HttpsFunction {
	return onRequest({ secrets: [signInSettingsSecret] }, async (request, response) => {
		response.set({ "Cache-Control": "no-store", "Referrer-Policy": "no-referrer" })
		try {
			response.redirect(303, await resolveLocation(request))
		} catch (error) {
			logger.warn("sign-in request rejected:", error)
			const message = getFailureMessage({ reason: "sign-in-failed" })
			response.status(400).type("text").send(`${message}. Close this page to go back to Bellpost.`)
		}
	})
}

function buildReturnLocation(returnUrl: string, result: SignInResult): string {
	return `${returnUrl}?${new URLSearchParams(result)}`
}

/** Step 1: the app opens this URL, which sends the browser to the provider. */
export const startSignIn = defineRedirectEndpoint(async (request) => {
	const start = signInStartSchema.parse(request.query)
	if (!isAllowedReturnUrl(start.returnUrl, readSignInSettings().webAppOrigins))
		throw new Error(`returnUrl ${start.returnUrl} is not in the allowlist`)
	try {
		return await createAuthorizationUrl(start, PROVIDERS[start.provider].authorizationParameters)
	} catch (error) {
		logger.error(`sign-in with provider ${start.provider} could not start:`, error)
		return buildReturnLocation(start.returnUrl, { status: "failed" })
	}
})

/**
 * Step 2: the provider's redirect URI. The sign-in code is new and goes only to the browser that signed
 * in, so whoever started the attempt elsewhere, and knows its state and secret, cannot finish it.
 */
export const handleSignInRedirect = defineRedirectEndpoint(async (request) => {
	const response = authorizationResponseSchema.parse(request.method === "POST" ? request.body : request.query)
	const attempt = await consumeAttempt(response.state)
	if (!attempt) throw new Error("state matches no sign-in attempt")
	const { provider, returnUrl, expiresAt } = attempt
	// Each provider has its own redirect URI, so that one provider's code is never sent to another.
	if (!request.path.endsWith(`/${provider}`))
		throw new Error(`response for provider ${provider} arrived at path ${request.path}`)

	if (response.error && response.error === PROVIDERS[provider].cancelError)
		return buildReturnLocation(returnUrl, { status: "cancelled" })
	if (response.error || expiresAt <= Date.now()) {
		logger.warn(`sign-in with provider ${provider} failed: ${response.error ?? "the attempt expired"}`)
		return buildReturnLocation(returnUrl, { status: "failed" })
	}
	const authorizationResponse = new URLSearchParams(response).toString()
	const code = await issueSignInCode({ ...attempt, state: response.state, authorizationResponse })
	return buildReturnLocation(returnUrl, { status: "authorized", code })
})
