import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { FormIntro } from "../../components/correspondence/answer/FormIntro"
import { Receipt } from "../../components/correspondence/receipt/Receipt"
import { useCorrespondence, useRevisions } from "../../components/correspondence/useCorrespondence"
import { Banner, PageScroll, ResultView, Screen } from "../../components/ui"
import type { RevisionRequest } from "../../domain/correspondence/response"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult } from "../../hooks/useSubscription"

/** The receipt of an answer that has been replaced or withdrawn. */
export function ResponseReceiptScreen({ route }: StaticScreenProps<RevisionRequest>): ReactNode {
	const { correspondenceId, studentId, revisionId } = route.params
	const form = useCorrespondence(correspondenceId)
	const revisions = useRevisions(correspondenceId, studentId)
	const students = useStudents()
	const revision = revisions.data && (revisions.data.find(({ id }) => id === revisionId) ?? null)
	const student = students.data && (students.data.find(({ id }) => id === studentId) ?? null)
	const receipt = deriveResult(
		[form, revisions, students],
		form.data && revision && student && { form: form.data, revision, studentName: student.label },
	)
	return (
		<Screen title="Earlier answer" subtitle={student ? `For ${student.label}` : undefined}>
			<ResultView result={receipt}>
				{(data) => (
					<PageScroll>
						<Banner title="This answer no longer counts" message="It was replaced or withdrawn." />
						<Receipt {...data} isCurrent={false} />
						<FormIntro form={data.form} />
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
