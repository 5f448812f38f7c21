import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { JoinClassSteps } from "../../components/classes/JoinClassSteps"
import { NoAccessScreen } from "../../components/NoAccessScreen"
import { Screen } from "../../components/ui"
import { normalizeInviteCode } from "../../domain/classes/inviteCode"
import { useSession } from "../../hooks/useSession"

export function JoinClassScreen({ route }: StaticScreenProps<{ code?: string } | undefined>): ReactNode {
	const { role } = useSession()
	const linkedCode = normalizeInviteCode(route.params?.code ?? "")
	if (role !== "parent") {
		return (
			<NoAccessScreen
				icon="people"
				title="This invitation is for parents"
				message="You're signed in as a teacher. To join your own child's class, sign out and choose “I'm a parent”."
			/>
		)
	}
	return (
		<Screen title="Join class">
			{/* The key restarts the steps when another invitation is scanned while this screen is open. */}
			<JoinClassSteps key={linkedCode} initialCode={linkedCode} />
		</Screen>
	)
}
