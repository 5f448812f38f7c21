import type { SignInCredential } from "../domain/auth/identity"
import type { AuthProvider } from "../domain/auth/user"

export interface OAuthClient {
	/** Shows the provider's sign-in page. Resolves with null when the user cancels. */
	authorize: (provider: AuthProvider) => Promise<SignInCredential | null>
}
