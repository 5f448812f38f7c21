import { isUncovered } from "../../domain/notes/coverage"
import { useCoverage } from "./useCoverage"

/** How many students have no note in the last three weeks; undefined until loaded. For the teacher. */
export function useUncoveredStudentCount(): number | undefined {
	return useCoverage().data?.filter(isUncovered).length
}
