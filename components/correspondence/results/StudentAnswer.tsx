import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { isFormClosed, type Correspondence } from "../../../domain/correspondence/correspondence"
import { hasAnswer } from "../../../domain/correspondence/response"
import { listResultWarnings, type StudentResult } from "../../../helpers/correspondence/studentResults"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { Banner, Button, EmptyState, PendingState } from "../../ui"
import { Receipt } from "../receipt/Receipt"
import { RevisionList } from "../receipt/RevisionList"
import { WithdrawButton } from "../receipt/WithdrawButton"
import { useRevisions } from "../useCorrespondence"

export function StudentAnswer({ form, result }: { form: Correspondence; result: StudentResult }): ReactNode {
	const { id: studentId, label } = result.student
	const navigation = useNavigation()
	const { classId, canEdit } = useCurrentClass()
	const canRecord = !isFormClosed(form, useNow()) && canEdit
	const revisions = useRevisions(form.id, studentId)
	if (!revisions.data) return <PendingState failure={revisions.failure} />

	const [latest] = revisions.data
	const current = latest && hasAnswer(latest) ? latest : null
	const recordAction = {
		label: current?.kind === "paper" ? "Change paper answer" : "Record paper answer",
		onPress: () => navigation.navigate("PaperResponse", { classId, correspondenceId: form.id, studentId }),
	}
	return (
		<>
			{listResultWarnings(result).map((warning) => (
				<Banner key={warning} title={warning} />
			))}
			{current ? (
				<Receipt form={form} studentName={label} revision={current} isCurrent />
			) : (
				<EmptyState
					icon="document-text"
					title="Not submitted"
					message={
						canRecord
							? `If ${label}'s family answered on paper, record it here.`
							: "To record a paper answer, reopen the form first."
					}
					action={canRecord ? recordAction : undefined}
				/>
			)}
			{current && canRecord && <Button {...recordAction} variant="secondary" />}
			{current?.kind === "paper" && canRecord && (
				<WithdrawButton key={current.id} revision={current} studentName={label} />
			)}
			<RevisionList
				title="History"
				form={form}
				revisions={revisions.data.filter((revision) => revision !== current)}
			/>
		</>
	)
}
