import type { ReactNode } from "react"
import type { Correspondence } from "../../../domain/correspondence/correspondence"
import type { ResponseScope } from "../../../domain/correspondence/response"
import type { StudentResult } from "../../../helpers/correspondence/studentResults"
import type { QueryResult } from "../../../hooks/useSubscription"
import { ResultView, Screen } from "../../ui"
import { useCorrespondence } from "../useCorrespondence"

interface StudentResultScreenProps {
	scope: ResponseScope
	results: QueryResult<StudentResult[]>
	children: (form: Correspondence, result: StudentResult) => ReactNode
}

/** The frame of the teacher's screens about one student's answer to one form. */
export function StudentResultScreen({ scope, results, children }: StudentResultScreenProps): ReactNode {
	const form = useCorrespondence(scope.correspondenceId)
	const result = results.data && (results.data.find(({ student }) => student.id === scope.studentId) ?? null)
	return (
		<Screen title={result?.student.label ?? "Answer"} subtitle={form.data?.title}>
			<ResultView result={form}>
				{(formData) => (
					<ResultView result={{ ...results, data: result }}>
						{(resultData) => children(formData, resultData)}
					</ResultView>
				)}
			</ResultView>
		</Screen>
	)
}
