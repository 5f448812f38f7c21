import type { ReactNode } from "react"
import { SignInPage } from "../../components/auth/SignInPage"
import { Screen } from "../../components/ui"

export function ParentSignInScreen(): ReactNode {
	return (
		<Screen title="Parent sign-in">
			<SignInPage
				icon="heart"
				tone="primary"
				heading="Stay close to the class"
				description="Sign in with an account you already have, then enter the code from your child's teacher."
				providers={["google", "apple", "kakao"]}
				footnote="Been here before? Choose the same account as last time to find your classes."
			/>
		</Screen>
	)
}
