import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ClassSections } from "../../components/classes/ClassSections"
import { Avatar, Button, Column, ResultView, Screen, Touchable } from "../../components/ui"
import { useScaledWidth } from "../../hooks/useScaledWidth"
import { useSession } from "../../hooks/useSession"
import { useSubscription } from "../../hooks/useSubscription"
import { profileSubscription } from "../../services/auth/profile"
import { membershipsSubscription } from "../../services/classes/classSubscriptions"

/** In points at the default text size. Below it, the full label would truncate the title. */
const FULL_LABEL_MIN_WIDTH = 360

const ROLE_TEXT = {
	teacher: {
		label: "Create class",
		shortLabel: "Create",
		emptyMessage: "Create a class, add your students and invite their families.",
	},
	parent: {
		label: "Join class",
		shortLabel: "Join",
		emptyMessage: "Join with the invite code from your child's teacher.",
	},
}

export function ClassListScreen(): ReactNode {
	const navigation = useNavigation()
	const isNarrow = useScaledWidth() < FULL_LABEL_MIN_WIDTH
	const { userId, role } = useSession()
	const profile = useSubscription(profileSubscription, {}).data
	const memberships = useSubscription(membershipsSubscription, {})
	const { label, shortLabel, emptyMessage } = ROLE_TEXT[role]

	function handleAddClass(): void {
		if (role === "teacher") navigation.navigate("ClassCreate")
		else navigation.navigate("JoinClass")
	}

	return (
		<Screen
			title="My classes"
			hasBackButton={false}
			action={
				<>
					<Button
						label={isNarrow ? shortLabel : label}
						accessibilityLabel={label}
						icon="add"
						isCompact
						onPress={handleAddClass}
					/>
					<Touchable onPress={() => navigation.navigate("Settings")}>
						<Column role="img" aria-label="Settings">
							<Avatar id={userId} name={profile?.displayName || "Me"} photoFileId={profile?.photoFileId} />
						</Column>
					</Touchable>
				</>
			}
		>
			<ResultView result={memberships}>
				{(data) => (
					<ClassSections
						memberships={data}
						emptyMessage={emptyMessage}
						addAction={{ label, onPress: handleAddClass }}
					/>
				)}
			</ResultView>
		</Screen>
	)
}
