import { defineJsonSecret } from "firebase-functions/params"
import { z } from "zod"
import { teacherClaimSchema } from "../../../domain/account/providerClaims"
import { authProviderSchema, type AuthProvider } from "../../../domain/auth/user"

/** docs/accounts.md describes the format. */
export const signInSettingsSecret = defineJsonSecret<unknown>("SIGN_IN_SETTINGS")

const signingKeySchema = z.object({ teamId: z.string(), keyId: z.string(), privateKey: z.string() })

const providerSettingsSchema = z.strictObject({
	issuer: z.url({ protocol: /^https$/ }),
	clientId: z.string().min(1),
	/** Apple has no fixed client secret; its entry holds the key that signs one. */
	clientSecret: z.union([z.string().min(1), signingKeySchema]),
	clientAuthMethod: z.enum(["client_secret_post", "client_secret_basic"]).default("client_secret_post"),
	redirectUri: z.url(),
	scope: z.string().optional(),
	teacherClaim: teacherClaimSchema.optional(),
})
export type ProviderSettings = z.infer<typeof providerSettingsSchema>

const signInSettingsSchema = z.strictObject({
	webAppOrigins: z.array(z.url()).default([]),
	// Each entry is validated when it is used, so that a mistake in one leaves the others working.
	providers: z.partialRecord(authProviderSchema, z.unknown()).default({}),
})

function parseSetting<Value>(name: string, schema: z.ZodType<Value>, value: unknown): Value {
	const result = schema.safeParse(value)
	if (!result.success) throw new Error(`${name} is missing or invalid: ${z.prettifyError(result.error)}`)
	return result.data
}

export function readSignInSettings(): z.infer<typeof signInSettingsSchema> {
	return parseSetting(signInSettingsSecret.name, signInSettingsSchema, signInSettingsSecret.value())
}

export function readProviderSettings(provider: AuthProvider): ProviderSettings {
	const name = `${signInSettingsSecret.name}.providers.${provider}`
	return parseSetting(name, providerSettingsSchema, readSignInSettings().providers[provider])
}
