import { z } from "zod"
import { AppError } from "../failures"
import type { AuthProvider, Role } from "./user"

export const signInCredentialSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("customToken"), token: z.string() }),
	z.object({
		kind: z.literal("idToken"),
		providerId: z.string(),
		idToken: z.string(),
		rawNonce: z.string().nullable(),
		/** Empty when the provider shared none. Apple's ID token never holds a name. */
		displayName: z.string(),
	}),
])
export type SignInCredential = z.infer<typeof signInCredentialSchema>

/** Claims of a verified Firebase ID token. Only a server-issued custom token sets the optional ones. */
interface TokenClaims {
	firebase: { sign_in_provider: string }
	authProvider?: unknown
	isTeacher?: unknown
}

export function resolveIdentity(claims: TokenClaims): { role: Role; authProvider: AuthProvider } {
	const signInProvider = claims.firebase.sign_in_provider
	if (signInProvider === "google.com") return { role: "parent", authProvider: "google" }
	if (signInProvider === "apple.com") return { role: "parent", authProvider: "apple" }
	if (signInProvider === "custom" && claims.authProvider === "kakao")
		return { role: "parent", authProvider: "kakao" }
	if (signInProvider === "custom" && claims.authProvider === "education" && claims.isTeacher === true) {
		return { role: "teacher", authProvider: "education" }
	}
	throw new AppError("sign-in-failed", `token from provider ${signInProvider} maps to no role`)
}
