import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Receipt } from "../../components/correspondence/receipt/Receipt"
import { RevisionList } from "../../components/correspondence/receipt/RevisionList"
import { WithdrawButton } from "../../components/correspondence/receipt/WithdrawButton"
import { StudentResultScreen } from "../../components/correspondence/results/StudentResultScreen"
import { useRevisions, useStudentResults } from "../../components/correspondence/useCorrespondence"
import { Banner, Button, EmptyState, PageScroll, PendingState } from "../../components/ui"
import { isFormClosed, type Correspondence } from "../../domain/correspondence/correspondence"
import { hasAnswer, type ResponseScope } from "../../domain/correspondence/response"
import { listResultWarnings, type StudentResult } from "../../helpers/correspondence/studentResults"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"

function StudentAnswer({ form, result }: { form: Correspondence; result: StudentResult }): ReactNode {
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

export function StudentResponseScreen({ route }: StaticScreenProps<ResponseScope>): ReactNode {
	const results = useStudentResults(route.params.correspondenceId)
	return (
		<StudentResultScreen scope={route.params} results={results}>
			{(form, result) => (
				<PageScroll>
					<StudentAnswer form={form} result={result} />
				</PageScroll>
			)}
		</StudentResultScreen>
	)
}
