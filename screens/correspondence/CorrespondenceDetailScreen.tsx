import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { FamilyForm } from "../../components/correspondence/answer/FamilyForm"
import { FormResults } from "../../components/correspondence/results/FormResults"
import type { CorrespondenceScope } from "../../domain/correspondence/correspondence"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function CorrespondenceDetailScreen({
	route,
}: StaticScreenProps<CorrespondenceScope & { studentId?: string }>): ReactNode {
	const { correspondenceId, studentId } = route.params
	return useCurrentClass().isTeacher ? (
		<FormResults key={correspondenceId} correspondenceId={correspondenceId} />
	) : (
		<FamilyForm
			key={`${correspondenceId}/${studentId}`}
			correspondenceId={correspondenceId}
			studentId={studentId}
		/>
	)
}
