import { logger } from "firebase-functions"
import { hash } from "node:crypto"
import { redeemSignInCodeSchema } from "../../../domain/account/signInProtocol"
import type { SignInCredential } from "../../../domain/auth/identity"
import { AppError } from "../../../domain/failures"
import { definePublicCallable } from "../callable"
import { exchangeAuthorizationCode, formatErrorChain } from "./openIdConnect"
import { PROVIDERS } from "./providers"
import { consumeSignInCode } from "./signInRecords"
import { signInSettingsSecret } from "./signInSettings"

/** Step 3: the device that started the attempt exchanges the sign-in code for a Firebase credential. */
export const redeemSignInCode = definePublicCallable(
	redeemSignInCodeSchema,
	async ({ code, deviceSecret }): Promise<SignInCredential> => {
		try {
			const attempt = await consumeSignInCode(code)
			if (!attempt || attempt.expiresAt <= Date.now()) throw new Error("code is unknown, used or expired")
			if (attempt.secretHash !== hash("sha256", deviceSecret))
				throw new Error("deviceSecret does not match secretHash")
			return await PROVIDERS[attempt.provider].createCredential(await exchangeAuthorizationCode(attempt))
		} catch (error) {
			logger.warn(`sign-in code rejected: ${formatErrorChain(error)}`)
			throw new AppError("sign-in-failed", "the sign-in code was rejected; the function log has the cause")
		}
	},
	{ secrets: [signInSettingsSecret] },
)
