import { invariant } from "es-toolkit/util/invariant"
import { createContext, use } from "react"
import type { Membership } from "../domain/classes/membership"
import type { SchoolClass } from "../domain/classes/schoolClass"

export interface CurrentClass {
	classId: string
	/** As shown in headers: "Class 3-2". */
	className: string
	timeZone: string
	schoolClass: SchoolClass
	membership: Membership
	isTeacher: boolean
	/** True for the teacher while the class is not archived. */
	canEdit: boolean
}

export const CurrentClassContext = createContext<CurrentClass | null>(null)

export function useCurrentClass(): CurrentClass {
	const currentClass = use(CurrentClassContext)
	invariant(currentClass, "useCurrentClass was called on a route without a classId parameter")
	return currentClass
}
