import { useRoute } from "@react-navigation/native"
import type { ReactNode } from "react"
import { z } from "zod"
import { ChildReport } from "../../components/reports/ChildReport"
import { ParentShortcuts } from "../../components/reports/ParentShortcuts"
import { PageScroll, PendingState, Screen } from "../../components/ui"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"

const routeParametersSchema = z.object({ studentId: z.string() })

/** The parent's More tab. A link selects a child with the query parameter `studentId`. */
export function ChildPageScreen(): ReactNode {
	const { className } = useCurrentClass()
	const studentId = routeParametersSchema.safeParse(useRoute().params).data?.studentId
	const students = useStudents()
	const student = students.data?.find(({ id }) => id === studentId) ?? students.data?.[0]

	if (student) return <ChildReport key={student.id} student={student} />
	return (
		<Screen title="My child" subtitle={className}>
			<PageScroll>
				<ParentShortcuts />
				<PendingState failure={students.failure} />
			</PageScroll>
		</Screen>
	)
}
