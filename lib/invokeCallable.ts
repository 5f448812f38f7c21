import { httpsCallable } from "firebase/functions"
import type { FirebaseClients } from "./firebase"

export type CallableClients = Pick<FirebaseClients, "auth" | "functions">

export async function invokeCallable(
	{ auth, functions }: CallableClients,
	name: string,
	input: unknown,
): Promise<unknown> {
	// If the token refresh fails, the Functions SDK sends no token, which hides the network failure.
	await auth.authStateReady()
	await auth.currentUser?.getIdToken()
	return (await httpsCallable(functions, name)(input)).data
}
