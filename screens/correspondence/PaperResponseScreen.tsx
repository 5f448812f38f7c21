import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ResponseForm } from "../../components/correspondence/answer/ResponseForm"
import { StudentResultScreen } from "../../components/correspondence/results/StudentResultScreen"
import { useStudentResults } from "../../components/correspondence/useCorrespondence"
import { Banner } from "../../components/ui"
import type { ResponseScope } from "../../domain/correspondence/response"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useInitialResult } from "../../hooks/useInitialResult"

export function PaperResponseScreen({ route }: StaticScreenProps<ResponseScope>): ReactNode {
	const closeScreen = useCloseScreen()
	const results = useInitialResult(useStudentResults(route.params.correspondenceId))
	return (
		<StudentResultScreen scope={route.params} results={results}>
			{(form, { student, response }) => (
				<ResponseForm
					key={`${form.id}/${student.id}`}
					form={form}
					studentId={student.id}
					previous={response}
					signerName={null}
					onSubmitted={() => closeScreen("Paper answer recorded")}
				>
					<Banner
						tone="blue"
						icon="document-text"
						title="Copy the answers from the paper form"
						message="They are marked as paper, with your name and no signature. Keep the original."
					/>
					{response?.kind === "submission" && (
						<Banner title="This replaces a parent's answer, and they are told" />
					)}
				</ResponseForm>
			)}
		</StudentResultScreen>
	)
}
