import { difference } from "es-toolkit/array/difference"
import { groupBy } from "es-toolkit/array/groupBy"
import { sortBy } from "es-toolkit/array/sortBy"
import { union } from "es-toolkit/array/union"
import { z } from "zod"
import type { Membership } from "../classes/membership"
import { classScopeSchema, idSchema, instantSchema } from "../schemas"
import { MAX_PARENTS_PER_STUDENT, type ParentLink } from "./parentLink"
import { MAX_STUDENTS_PER_CLASS } from "./student"

export const confirmParentLinksSchema = classScopeSchema.extend({
	linkIds: z
		.array(idSchema)
		.min(1)
		.max(MAX_STUDENTS_PER_CLASS * MAX_PARENTS_PER_STUDENT),
})
export const parentScopeSchema = classScopeSchema.extend({ parentId: idSchema })
export const unlinkParentSchema = parentScopeSchema.extend({ studentId: idSchema })

export const blockedAccountSchema = z.object({
	id: idSchema,
	parentId: idSchema,
	parentName: z.string(),
	blockedAt: instantSchema,
})
export type BlockedAccount = z.infer<typeof blockedAccountSchema>

export interface LinkChanges {
	/** Links to create or overwrite. */
	savedLinks?: ParentLink[]
	removedLinks?: ParentLink[]
}

type StudentAccess = Pick<Membership, "studentIds" | "confirmedStudentIds">

/** The students that `parentId` can access after the changes. `current` is undefined for a new member. */
export function computeStudentAccess(
	parentId: string,
	current: StudentAccess | undefined,
	{ savedLinks = [], removedLinks = [] }: LinkChanges,
): StudentAccess {
	const getStudentIds = (links: ParentLink[]): string[] =>
		links.filter((link) => link.parentId === parentId).map((link) => link.studentId)
	const removedIds = getStudentIds(removedLinks)
	const confirmedIds = getStudentIds(savedLinks.filter((link) => link.status === "confirmed"))
	return {
		studentIds: difference(union(current?.studentIds ?? [], getStudentIds(savedLinks)), removedIds),
		confirmedStudentIds: difference(union(current?.confirmedStudentIds ?? [], confirmedIds), removedIds),
	}
}

export function isLinkUnconfirmed(link: Pick<ParentLink, "status">): boolean {
	return link.status === "unconfirmed"
}

/**
 * The unconfirmed links that the teacher may confirm at once: each student's earliest link, unless
 * another account claims the same relation to that student.
 */
export function findUnconfirmedFirstLinks(links: ParentLink[]): ParentLink[] {
	const linksByStudent = groupBy(sortBy(links, ["createdAt"]), (link) => link.studentId)
	return Object.values(linksByStudent).flatMap(([firstLink, ...laterLinks]) =>
		firstLink &&
		isLinkUnconfirmed(firstLink) &&
		laterLinks.every((link) => link.relation !== firstLink.relation)
			? [firstLink]
			: [],
	)
}
