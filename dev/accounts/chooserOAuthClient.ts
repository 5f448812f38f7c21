import { invariant } from "es-toolkit"
import type { OAuthClient } from "../../adapters/oauthClient"
import type { SignInCredential } from "../../domain/auth/identity"
import type { AuthProvider, Role } from "../../domain/auth/user"
import type { Account } from "./demoAccounts"
import { createEmulatorCredential } from "./emulatorCredential"

export interface AccountRequest {
	role: Role
	/** Called with null when the user cancels. */
	onChoose: (account: Account | null) => void
}

/** Stands in for a provider's sign-in page by asking `onRequest` for an account. */
export class ChooserOAuthClient implements OAuthClient {
	onRequest: ((request: AccountRequest) => void) | null = null

	authorize(provider: AuthProvider): Promise<SignInCredential | null> {
		return new Promise((resolve) => {
			invariant(this.onRequest, "ChooserOAuthClient.onRequest is not set")
			this.onRequest({
				role: provider === "education" ? "teacher" : "parent",
				onChoose: (account) => resolve(account && createEmulatorCredential(account)),
			})
		})
	}
}
