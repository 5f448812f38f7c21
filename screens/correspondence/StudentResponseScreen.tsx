import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { StudentAnswer } from "../../components/correspondence/results/StudentAnswer"
import { StudentResultScreen } from "../../components/correspondence/results/StudentResultScreen"
import { useStudentResults } from "../../components/correspondence/useCorrespondence"
import { PageScroll } from "../../components/ui"
import type { ResponseScope } from "../../domain/correspondence/response"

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
