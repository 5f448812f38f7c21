import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { FilterChip } from "../../components/FilterChip"
import { RecordShortcuts } from "../../components/records/RecordShortcuts"
import { RecordTimeline } from "../../components/records/RecordTimeline"
import { EmptyRoster } from "../../components/students/EmptyRoster"
import { EmptyState, Row, Screen } from "../../components/ui"
import type { RecordKind } from "../../domain/records/classRecord"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"

export function ClassRecordsScreen({
	route,
}: StaticScreenProps<ClassScope & { studentId?: string }>): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit } = useCurrentClass()
	const students = useStudents().data
	const [studentId, setStudentId] = useState(route.params.studentId ?? null)
	const student = students?.find(({ id }) => id === studentId)

	function handleCompose(kind: RecordKind): void {
		navigation.navigate("RecordCompose", { classId, kind, studentId: student?.id })
	}

	const header = (
		<>
			{canEdit && <RecordShortcuts onCompose={handleCompose} />}
			<Row>
				<FilterChip
					title="Filter by student"
					icon="person"
					allLabel="All students"
					options={students ?? []}
					selectedId={studentId}
					onChange={setStudentId}
				/>
			</Row>
		</>
	)
	const empty = (
		<EmptyState
			icon="camera"
			tone="blue"
			title={student ? `No records of ${student.label} yet` : "No records yet"}
			message="Keep a photo, video, recording or note of what happens in class. It stays private until you share it."
			action={canEdit ? { label: "Add a record", onPress: () => handleCompose("photo") } : undefined}
		/>
	)

	return (
		<Screen title="Class records" subtitle={className}>
			{students?.length === 0 ? (
				<EmptyRoster message="Add your students in Roster, then keep their records here." />
			) : (
				<RecordTimeline studentId={studentId} header={header} empty={empty} />
			)}
		</Screen>
	)
}
