import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ParentLinkRow } from "../../components/roster/ParentLinkRow"
import { useRoster } from "../../components/roster/useRoster"
import { useStudentArchive } from "../../components/roster/useStudentArchive"
import {
	Avatar,
	Banner,
	Button,
	Card,
	Column,
	GroupTitle,
	IconBadge,
	ListCard,
	ListRow,
	PageScroll,
	ResultView,
	Row,
	Screen,
	Text,
} from "../../components/ui"
import { isLinkUnconfirmed } from "../../domain/roster/linkChanges"
import type { StudentScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function StudentDetailScreen({ route }: StaticScreenProps<StudentScope>): ReactNode {
	const { classId, studentId } = route.params
	const navigation = useNavigation()
	const { canEdit, className } = useCurrentClass()
	const { data: roster, failure } = useRoster()
	const { requestArchive, isPending } = useStudentArchive()
	const data = roster && !isPending ? (roster.find(({ id }) => id === studentId) ?? null) : undefined

	return (
		<Screen
			title="Student"
			subtitle={className}
			action={
				canEdit &&
				data && (
					<Button
						label="Edit"
						accessibilityLabel="Edit student"
						icon="pencil"
						isCompact
						onPress={() => navigation.navigate("StudentForm", { classId, studentId })}
					/>
				)
			}
		>
			<ResultView result={{ data, failure }}>
				{(student) => (
					<PageScroll>
						<Card>
							<Row gap="md">
								<Avatar id={student.id} name={student.name} size={56} />
								<Column isFlexible>
									<Text variant="title">{student.name}</Text>
									<Text variant="detail" color="secondaryText">{`No. ${student.number}`}</Text>
								</Column>
							</Row>
						</Card>
						<GroupTitle title="Parents" />
						<ListCard>
							{student.links.map((link) => (
								<ParentLinkRow key={link.id} link={link} studentLabel={student.label} />
							))}
							{student.links.length === 0 && (
								<ListRow
									title="No parent linked"
									subtitle={canEdit ? "Send the family an invitation" : undefined}
									leading={<IconBadge icon="mail" tone="blue" />}
									onPress={canEdit ? () => navigation.navigate("Invitation", { classId }) : undefined}
								/>
							)}
						</ListCard>
						{student.links.some(isLinkUnconfirmed) && (
							<Banner
								icon="shield-checkmark"
								title="Confirm only people you recognize"
								message="Anyone with the code can pick a child. Shared notes, points and records stay hidden until you confirm."
							/>
						)}
						{canEdit && (
							<ListCard>
								<ListRow
									title="Delete student"
									titleColor="danger"
									leading={<IconBadge icon="trash" tone="danger" size={36} />}
									hasChevron={false}
									onPress={() => requestArchive(student)}
								/>
							</ListCard>
						)}
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
