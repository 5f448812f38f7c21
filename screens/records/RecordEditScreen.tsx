import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { FormScreen } from "../../components/observations/FormScreen"
import { EditRecordForm } from "../../components/records/EditRecordForm"
import { ResultView } from "../../components/ui"
import type { RecordScope } from "../../domain/records/classRecord"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useSubscription } from "../../hooks/useSubscription"
import { recordSubscription } from "../../services/records/recordSubscriptions"

export function RecordEditScreen({ route }: StaticScreenProps<RecordScope>): ReactNode {
	const { classId, recordId } = route.params
	const result = useInitialResult(useSubscription(recordSubscription, { classId, recordId }))
	return (
		<FormScreen title="Edit record">
			{(students) => (
				<ResultView result={result}>
					{(record) => <EditRecordForm key={record.id} record={record} students={students} />}
				</ResultView>
			)}
		</FormScreen>
	)
}
