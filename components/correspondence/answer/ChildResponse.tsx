import { useNavigation } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import type { Correspondence } from "../../../domain/correspondence/correspondence"
import type { SubmissionStatus } from "../../../domain/correspondence/submissionStatus"
import type { LabeledStudent } from "../../../domain/roster/student"
import { formatDayAndTime } from "../../../helpers/correspondence/formatCorrespondence"
import { formatParentName } from "../../../helpers/formatParentNames"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { useParentLinks } from "../../../hooks/useStudents"
import { Banner, Button, PageScroll, PendingState } from "../../ui"
import { Receipt } from "../receipt/Receipt"
import { RevisionList } from "../receipt/RevisionList"
import { WithdrawButton } from "../receipt/WithdrawButton"
import { useRevisions } from "../useCorrespondence"
import { FormIntro } from "./FormIntro"
import { ResponseForm } from "./ResponseForm"

interface ChildResponseProps {
	form: Correspondence
	student: LabeledStudent
	status: SubmissionStatus | undefined
	isClosed: boolean
	onSubmitted: () => void
	/** Shown at the top in every state. */
	children: ReactNode
}

function OtherAnswerBanner({
	student,
	status,
	isClosed,
}: Pick<ChildResponseProps, "student" | "isClosed"> & { status: SubmissionStatus }): ReactNode {
	const { membership, timeZone } = useCurrentClass()
	const event = status.parentId === null ? "The teacher recorded a paper answer" : "Another parent answered"
	const consequence = membership.confirmedStudentIds.includes(student.id)
		? `If you submit, your answer replaces ${status.parentId === null ? "it" : "theirs, and they are told"}.`
		: "You can replace that answer once the teacher confirms that you're their parent."
	return (
		<Banner
			tone="blue"
			icon="people"
			title={`${event} for ${student.label} (${formatDayAndTime(status.submittedAt, timeZone, useNow())})`}
			message={isClosed ? undefined : consequence}
		/>
	)
}

function ClosedBanner({ isAnswered }: { isAnswered: boolean }): ReactNode {
	const navigation = useNavigation()
	const { classId, membership } = useCurrentClass()
	if (membership.isClassArchived) return <Banner tone="blue" icon="lock-closed" title="This form is closed" />
	return (
		<Banner
			tone={isAnswered ? "blue" : "warning"}
			icon="lock-closed"
			title="This form is closed"
			message={`Message the teacher if you ${isAnswered ? "need to change the" : "still need to"} answer.`}
			action={{
				label: "Open chat",
				onPress: () => navigation.navigate("ClassHome", { classId, screen: "Chat" }, { pop: true }),
			}}
		/>
	)
}

/** One child's form, or the parent's receipt once their answer is the current one. */
export function ChildResponse({
	form,
	student,
	status,
	isClosed,
	onSubmitted,
	children,
}: ChildResponseProps): ReactNode {
	const { userId } = useCurrentClass().membership
	const link = useParentLinks().data?.find(({ studentId }) => studentId === student.id)
	const revisions = useRevisions(form.id, student.id)
	// Editing ends when a newer revision arrives.
	const [editedRevisionId, setEditedRevisionId] = useState<string | null>(null)

	if (!revisions.data) {
		return (
			<PageScroll>
				{children}
				<PendingState failure={revisions.failure} />
			</PageScroll>
		)
	}

	const [latest] = revisions.data
	const current = status?.parentId === userId && latest?.kind === "submission" ? latest : null
	const isAnsweredByOther = status !== undefined && status.parentId !== userId
	const otherAnswerBanner = isAnsweredByOther && (
		<OtherAnswerBanner student={student} status={status} isClosed={isClosed} />
	)
	const history = (
		<RevisionList
			title="Your earlier answers"
			form={form}
			revisions={revisions.data.filter((revision) => revision !== current)}
		/>
	)

	if (!isClosed && (!current || current.id === editedRevisionId)) {
		return (
			<ResponseForm
				form={form}
				studentId={student.id}
				previous={current}
				isReplacing={isAnsweredByOther}
				signerName={link ? formatParentName(link) : ""}
				onSubmitted={onSubmitted}
				onCancel={current ? () => setEditedRevisionId(null) : undefined}
				trailing={history}
			>
				{children}
				{otherAnswerBanner}
				<FormIntro form={form} />
			</ResponseForm>
		)
	}
	return (
		<PageScroll>
			{children}
			{isClosed && <ClosedBanner isAnswered={status !== undefined} />}
			{otherAnswerBanner}
			{current && <Receipt form={form} studentName={student.label} revision={current} isCurrent />}
			{current && !isClosed && (
				<>
					<Button
						label="Change answer"
						icon="pencil"
						variant="secondary"
						onPress={() => setEditedRevisionId(current.id)}
					/>
					<WithdrawButton key={current.id} revision={current} studentName={student.label} />
				</>
			)}
			<FormIntro form={form} />
			{history}
		</PageScroll>
	)
}
