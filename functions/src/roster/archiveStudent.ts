import { compact } from "es-toolkit"
import type { Transaction } from "firebase-admin/firestore"
import { userSchema } from "../../../domain/auth/user"
import { parseDocuments } from "../../../domain/documents"
import { parentLinkSchema, type ParentLink } from "../../../domain/roster/parentLink"
import { assertClassSize, getNextStudentNumber } from "../../../domain/roster/student"
import { studentScopeSchema } from "../../../domain/schemas"
import { getClassCollection, getUserRef } from "../admin"
import { defineCallable } from "../callable"
import { releaseStudentBookings } from "../correspondence/lifecycle"
import { parseOptionalDocument } from "../documents"
import {
	applyLinkChanges,
	getArchivedLinkRef,
	getParentFields,
	readLinks,
	toLinkDocument,
} from "./parentLinks"
import { readActiveStudents, runStudentUpdate } from "./students"

export const archiveStudent = defineCallable(
	studentScopeSchema,
	async ({ classId, studentId }, _user, origin) => {
		await runStudentUpdate(origin, { classId, studentId }, async (transaction, student, studentRef) => {
			if (student.archived) return
			const removedLinks = await readLinks(transaction, classId, "studentId", studentId)
			await applyLinkChanges(transaction, classId, { removedLinks })
			for (const link of removedLinks)
				transaction.set(getArchivedLinkRef(classId, link.id), toLinkDocument(link))
			transaction.update(studentRef, { archived: true })
		})
		await releaseStudentBookings({ classId, studentId })
	},
)

/** The link with its parent's current name and photo, or null when that account has been deleted. */
async function refreshLink(transaction: Transaction, link: ParentLink): Promise<ParentLink | null> {
	const parent = parseOptionalDocument(userSchema, await transaction.get(getUserRef(link.parentId)))
	return parent?.deletionRequestedAt === null ? { ...link, ...getParentFields(parent) } : null
}

export const restoreStudent = defineCallable(
	studentScopeSchema,
	async ({ classId, studentId }, _user, origin) => {
		await runStudentUpdate(origin, { classId, studentId }, async (transaction, student, studentRef) => {
			if (!student.archived) return
			const usedNumbers = (await readActiveStudents(transaction, classId)).map(({ number }) => number)
			assertClassSize(usedNumbers.length + 1)
			const archivedLinks = parseDocuments(
				parentLinkSchema,
				await transaction.get(
					getClassCollection(classId, "archivedParentLinks").where("studentId", "==", studentId),
				),
			)
			const savedLinks = compact(
				await Promise.all(archivedLinks.map((link) => refreshLink(transaction, link))),
			)

			await applyLinkChanges(transaction, classId, { savedLinks })
			for (const link of archivedLinks) transaction.delete(getArchivedLinkRef(classId, link.id))
			const number = usedNumbers.includes(student.number) ? getNextStudentNumber(usedNumbers) : student.number
			transaction.update(studentRef, { archived: false, number })
		})
	},
)
