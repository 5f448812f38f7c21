import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { CommentProgressCard } from "../../components/reports/CommentProgressCard"
import { ReportExportButton } from "../../components/reports/ReportExportButton"
import { useTermComments } from "../../components/reports/useTermComments"
import { EmptyRoster } from "../../components/students/EmptyRoster"
import {
	Avatar,
	Icon,
	ListCard,
	ListRow,
	MissingDataBanner,
	PageScroll,
	ResultView,
	Screen,
} from "../../components/ui"
import type { TermComment } from "../../domain/reports/termComment"
import type { LabeledStudent } from "../../domain/roster/student"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"

function formatCommentStatus(comment: TermComment | undefined): string {
	if (!comment?.text) return "No comment yet"
	return comment.shared ? "Comment shared" : "Comment private"
}

export function StudentReportsScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className } = useCurrentClass()
	const roster = useStudents()
	const comments = useTermComments()

	function renderStudent({ id, name, label }: LabeledStudent): ReactNode {
		const comment = comments.findComment(id)
		return (
			<ListRow
				key={id}
				title={label}
				subtitle={comments.data && formatCommentStatus(comment)}
				leading={<Avatar id={id} name={name} />}
				trailing={
					comment?.text ? (
						<Icon
							name={comment.shared ? "eye" : "lock-closed"}
							size={18}
							color={comment.shared ? "success" : "secondaryText"}
						/>
					) : null
				}
				onPress={() => navigation.navigate("StudentReport", { classId, studentId: id })}
			/>
		)
	}

	return (
		<Screen
			title="Student reports"
			subtitle={className}
			action={roster.data?.[0] && <ReportExportButton students={roster.data} initialRange={null} />}
		>
			<ResultView result={roster}>
				{(students) =>
					students.length === 0 ? (
						<EmptyRoster message="Each student on the roster gets a report." />
					) : (
						<PageScroll>
							<MissingDataBanner title="Term comments haven't loaded" failure={comments.failure} />
							{comments.data && (
								<CommentProgressCard
									students={students}
									writtenComments={comments.listWrittenComments(students)}
								/>
							)}
							<ListCard>{students.map(renderStudent)}</ListCard>
						</PageScroll>
					)
				}
			</ResultView>
		</Screen>
	)
}
