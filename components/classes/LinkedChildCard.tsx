import { useNavigation } from "@react-navigation/native"
import { capitalize } from "es-toolkit/string/capitalize"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { isLinkUnconfirmed } from "../../domain/roster/linkChanges"
import type { ParentLink } from "../../domain/roster/parentLink"
import type { LabeledStudent } from "../../domain/roster/student"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { unlinkParent } from "../../services/roster/rosterOperations"
import { Avatar, Button, Card, Column, Divider, Row, Tag, Text } from "../ui"

export function LinkedChildCard({ student, link }: { student: LabeledStudent; link: ParentLink }): ReactNode {
	const navigation = useNavigation()
	const { showMenu } = useSheets()
	const { classId, schoolClass, membership } = useCurrentClass()
	const isOnlyChild = membership.studentIds.length === 1
	const removal = useOperation(unlinkParent, {
		onSuccess() {
			showToast(`${student.label} is no longer linked to you`)
			if (isOnlyChild) navigation.navigate("ClassList", undefined, { pop: true })
		},
	})

	function handleWrongChild(): void {
		showMenu({
			title: `${student.label} isn't your child?`,
			message: `Any forms that you answered or booked for ${student.label} will be cancelled.`,
			actions: [
				{
					label: "Pick the right child",
					icon: "swap-horizontal",
					onPress: () => navigation.navigate("LinkChild", { classId, wrongStudentId: student.id }),
				},
				{
					label: isOnlyChild ? "Remove and leave the class" : `Remove ${student.label}`,
					description: isOnlyChild ? "You'll need an invite code to come back." : undefined,
					icon: "person-remove",
					isDestructive: true,
					onPress: () => removal.run({ classId, parentId: link.parentId, studentId: student.id }),
				},
			],
		})
	}

	return (
		<Card>
			<Row gap="md">
				<Avatar id={student.id} name={student.name} size={52} />
				<Column isFlexible>
					<Text variant="heading">{student.name}</Text>
					<Text
						variant="detail"
						color="secondaryText"
					>{`No. ${student.number} · ${capitalize(link.relation)}`}</Text>
				</Column>
			</Row>
			{isLinkUnconfirmed(link) && (
				<Text variant="detail" color="secondaryText">
					{`Notes, points and records open once ${schoolClass.teacherName} confirms that this is your child.`}
				</Text>
			)}
			<Divider />
			<Row justify="space-between" canWrap style={styles.statusRow}>
				{link.status === "confirmed" ? (
					<Tag label="Confirmed" icon="checkmark" tone="success" />
				) : (
					<Tag label="Waiting" icon="time" tone="warning" />
				)}
				{!membership.isClassArchived && (
					<Button
						label="Not my child"
						accessibilityLabel={`${student.label} is not my child`}
						variant="text"
						isCompact
						isLoading={removal.isPending}
						onPress={handleWrongChild}
					/>
				)}
			</Row>
		</Card>
	)
}

// The button's touch target extends into the card's padding.
const styles = StyleSheet.create({ statusRow: { marginVertical: -theme.spacing.sm } })
