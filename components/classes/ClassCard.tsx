import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import type { Membership } from "../../domain/classes/membership"
import { theme } from "../../helpers/theme"
import { useSubscription } from "../../hooks/useSubscription"
import { classSubscription } from "../../services/classes/classSubscriptions"
import { Card, Icon, PendingState } from "../ui"
import { ParentClassTags, TeacherClassTags } from "./ClassCardTags"
import { ClassHeading } from "./ClassHeading"

export function ClassCard({ membership }: { membership: Membership }): ReactNode {
	const navigation = useNavigation()
	const { classId, role, isClassArchived } = membership
	const { data: schoolClass, failure } = useSubscription(classSubscription, { classId })

	if (schoolClass === null) return null
	if (schoolClass === undefined) {
		return (
			<Card>
				{failure ? (
					<PendingState failure={failure} />
				) : (
					<ActivityIndicator aria-label="Loading" color={theme.colors.primary} />
				)}
			</Card>
		)
	}
	const ClassTags = role === "teacher" ? TeacherClassTags : ParentClassTags
	const detail = role === "teacher" || isClassArchived ? schoolClass.year : schoolClass.teacherName
	return (
		<Card onPress={() => navigation.navigate("ClassHome", { classId })}>
			<ClassHeading
				schoolClass={schoolClass}
				subtitle={`${schoolClass.school} · ${detail}`}
				trailing={<Icon name="chevron-forward" />}
			/>
			{!isClassArchived && <ClassTags membership={membership} />}
		</Card>
	)
}
