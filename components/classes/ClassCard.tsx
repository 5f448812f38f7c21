import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import type { Membership } from "../../domain/classes/membership"
import { theme } from "../../helpers/theme"
import { useSubscription } from "../../hooks/useSubscription"
import { classSubscription } from "../../services/classes/classSubscriptions"
import { Card, Icon, MissingDataBanner } from "../ui"
import { ParentClassTags, TeacherClassTags } from "./ClassCardTags"
import { ClassHeading } from "./ClassHeading"

export function ClassCard({ membership }: { membership: Membership }): ReactNode {
	const navigation = useNavigation()
	const { classId, role, isClassArchived } = membership
	const { data: schoolClass, failure } = useSubscription(classSubscription, { classId })

	if (schoolClass === null) return null
	if (failure) return <MissingDataBanner title="One of your classes hasn't loaded" failure={failure} />
	if (schoolClass === undefined) {
		return (
			<Card>
				<ActivityIndicator aria-label="Loading" color={theme.colors.primary} />
			</Card>
		)
	}
	const ClassTags = role === "teacher" ? TeacherClassTags : ParentClassTags
	const detail = role === "teacher" || isClassArchived ? schoolClass.year : schoolClass.teacherName
	return (
		<Card onPress={() => navigation.navigate("ClassHome", { classId })} style={styles.card}>
			<View style={styles.heading}>
				<ClassHeading
					schoolClass={schoolClass}
					subtitle={`${schoolClass.school} · ${detail}`}
					trailing={<Icon name="chevron-forward" />}
				/>
			</View>
			{!isClassArchived && <ClassTags membership={membership} />}
		</Card>
	)
}

// The heading and the tags wrap in one row, so a card without tags has no gap under its heading.
const styles = StyleSheet.create({
	card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.sm },
	heading: { width: "100%" },
})
