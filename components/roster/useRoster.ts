import { sortBy } from "es-toolkit/array/sortBy"
import { useMemo } from "react"
import type { ParentLink } from "../../domain/roster/parentLink"
import type { LabeledStudent } from "../../domain/roster/student"
import { useParentLinks, useStudents } from "../../hooks/useStudents"
import { deriveResult, type QueryResult } from "../../hooks/useSubscription"

export interface RosterStudent extends LabeledStudent {
	/** Oldest first. */
	links: ParentLink[]
}

export function useRoster(): QueryResult<RosterStudent[]> {
	const students = useStudents()
	const links = useParentLinks()
	const roster = useMemo(() => {
		if (!links.data) return undefined
		const sortedLinks = sortBy(links.data, ["createdAt"])
		return students.data?.map((student) => ({
			...student,
			links: sortedLinks.filter((link) => link.studentId === student.id),
		}))
	}, [students.data, links.data])
	return deriveResult([students, links], roster)
}
