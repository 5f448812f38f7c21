import type { ReactNode } from "react"
import { SignInPage } from "../../components/auth/SignInPage"
import { Screen } from "../../components/ui"

export function TeacherSignInScreen(): ReactNode {
	return (
		<Screen title="Teacher sign-in">
			<SignInPage
				icon="school"
				tone="violet"
				heading="Use your school account"
				description="Sign in with the account your school gave you, then create a class and invite parents."
				providers={["education"]}
				footnote="Your school confirms that you're a teacher. Bellpost never sees your password."
				failureHint="Check your connection, and that you're using a teacher account."
			/>
		</Screen>
	)
}
