import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { FormScreen } from "../../components/observations/FormScreen"
import { useToday } from "../../hooks/useToday"
import { NewRecordForm } from "../../components/records/NewRecordForm"
import { recordKindSchema } from "../../domain/records/classRecord"
import type { ClassScope } from "../../domain/schemas"

export function RecordComposeScreen({
	route,
}: StaticScreenProps<ClassScope & { studentId?: string; kind?: string }>): ReactNode {
	const { studentId, kind } = route.params
	const initialValues = {
		studentIds: studentId ? [studentId] : [],
		kind: recordKindSchema.catch("photo").parse(kind),
		date: useToday(),
	}
	return (
		<FormScreen title="New record">
			{(students) => <NewRecordForm students={students} initialValues={initialValues} />}
		</FormScreen>
	)
}
