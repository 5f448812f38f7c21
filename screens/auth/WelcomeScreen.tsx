import type { ReactNode } from "react"
import { Button, PageScroll, Screen } from "../../components/ui"
import type { AuthProvider } from "../../domain/auth/user"
import { useAppDispatch } from "../../hooks/useStore"
import { showFailureToast } from "../../lib/toast"
import { signInWithProvider } from "../../services/auth/session"

export function WelcomeScreen(): ReactNode {
	const dispatch = useAppDispatch()
	const handleSignIn = (provider: AuthProvider): void =>
		void dispatch(signInWithProvider(provider)).catch(showFailureToast)
	return (
		<Screen title="Bellpost" hasBackButton={false}>
			<PageScroll>
				<Button label="I'm a teacher" onPress={() => handleSignIn("education")} />
				<Button label="I'm a parent" onPress={() => handleSignIn("kakao")} />
			</PageScroll>
		</Screen>
	)
}
