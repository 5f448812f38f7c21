import { intersection } from "es-toolkit/array/intersection"
import { resolvePresets, type PointPreset } from "../../domain/points/pointPreset"
import type { StudentGroup } from "../../domain/points/studentGroup"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult, useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { pointPresetsSubscription, studentGroupsSubscription } from "../../services/points/pointSubscriptions"

const NAME_COLLATOR = new Intl.Collator("en", { numeric: true })

export function usePointPresets(): QueryResult<PointPreset[]> {
	const { classId } = useCurrentClass()
	const presets = useSubscription(pointPresetsSubscription, { classId })
	return { ...presets, data: presets.data && resolvePresets(presets.data) }
}

/** The saved groups by name, each with only its students who are still on the roster. */
export function useStudentGroups(): QueryResult<StudentGroup[]> {
	const { classId } = useCurrentClass()
	const students = useStudents()
	const groups = useSubscription(studentGroupsSubscription, { classId })
	const activeIds = students.data?.map((student) => student.id)
	const data =
		activeIds &&
		groups.data
			?.map((group) => ({ ...group, studentIds: intersection(activeIds, group.studentIds) }))
			.sort((first, second) => NAME_COLLATOR.compare(first.name, second.name))
	return deriveResult([students, groups], data)
}
