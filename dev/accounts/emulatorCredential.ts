import type { SignInCredential } from "../../domain/auth/identity"
import type { Account } from "./demoAccounts"

/** An unsigned custom token with the claims that the sign-in function issues. Only the emulator accepts it. */
export function createEmulatorCredential({
	id,
	name,
	role,
}: Account): SignInCredential & { kind: "customToken" } {
	const claims =
		role === "teacher" ? { authProvider: "education", isTeacher: true } : { authProvider: "kakao" }
	return { kind: "customToken", token: JSON.stringify({ uid: id, claims: { ...claims, name } }) }
}
