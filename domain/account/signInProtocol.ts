import { z } from "zod"
import { authProviderSchema } from "../auth/user"

/** Where the browser returns to on the PC, relative to the web app's origin. */
export const WEB_RETURN_PATH = "/sign-in-complete"
export const PHONE_RETURN_URL = "bellpost://sign-in-complete"

/** The query of `startSignIn`. */
export const signInStartSchema = z.object({
	provider: authProviderSchema,
	returnUrl: z.string(),
	/** Hexadecimal SHA-256 of the device secret. */
	secretHash: z.hash("sha256"),
})
export type SignInStart = z.infer<typeof signInStartSchema>

/** The query of the return URL. */
export const signInResultSchema = z.discriminatedUnion("status", [
	z.object({ status: z.literal("authorized"), code: z.string() }),
	z.object({ status: z.enum(["cancelled", "failed"]) }),
])
export type SignInResult = z.infer<typeof signInResultSchema>

export const redeemSignInCodeSchema = z.object({
	code: z.string().max(128),
	deviceSecret: z.string().min(32).max(128),
})

/** The comparison is exact, so that no other path, subdomain or user-info form of an origin passes. */
export function isAllowedReturnUrl(returnUrl: string, webAppOrigins: string[]): boolean {
	return (
		returnUrl === PHONE_RETURN_URL ||
		webAppOrigins.some((origin) => returnUrl === new URL(WEB_RETURN_PATH, origin).href)
	)
}
