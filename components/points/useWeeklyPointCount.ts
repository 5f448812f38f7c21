import { sumBy } from "es-toolkit/math/sumBy"
import { useStudents } from "../../hooks/useStudents"
import { useClassPoints } from "./useClassPoints"

/** The points that the active students have earned this week, without deductions. Undefined while loading. */
export function useWeeklyPointCount(): number | undefined {
	const students = useStudents().data
	const { summary, getTotals } = useClassPoints()
	if (!students || summary.data === undefined) return undefined
	return sumBy(students, (student) => getTotals(student.id)?.earnedThisWeek ?? 0)
}
