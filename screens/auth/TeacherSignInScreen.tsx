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
				description="Sign in with the education account your school gave you, then create your class and invite its parents."
				providers={["education"]}
				footnote="Your school confirms that you're a teacher. Bellpost never sees your password."
				failureHint="Check that you're using your teacher account. Student accounts can't sign in."
			/>
		</Screen>
	)
}
