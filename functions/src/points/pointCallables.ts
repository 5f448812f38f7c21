import type { Transaction } from "firebase-admin/firestore"
import { schoolClassSchema } from "../../../domain/classes/schoolClass"
import { AppError } from "../../../domain/failures"
import {
	awardRequestSchema,
	awardScopeSchema,
	buildAwardEntries,
	entrySelectionSchema,
	updatePointEntriesSchema,
	type AwardRequest,
} from "../../../domain/points/pointAward"
import { applyEntryChanges, type PointEntry } from "../../../domain/points/pointEntry"
import { getClassRef } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { readDocument } from "../documents"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { getStudentRef } from "../roster/students"
import { changeAward, writeAwardChange } from "./changeAward"
import { notifyOfSharedPoints } from "./notifyOfSharedPoints"
import { getEntryRefs } from "./pointDocuments"

/** A student can leave the roster while an award is queued; the others still get it. */
async function readActiveStudentIds(
	transaction: Transaction,
	{ classId, studentIds }: AwardRequest,
): Promise<string[]> {
	const snapshots = await transaction.getAll(
		...studentIds.map((studentId) => getStudentRef(classId, studentId)),
	)
	const activeIds = snapshots.filter((snapshot) => snapshot.get("archived") === false).map(({ id }) => id)
	if (activeIds.length === 0)
		throw new AppError("student-not-found", `studentIds has no active student of class ${classId}`)
	return activeIds
}

export const awardPoints = defineCallable(awardRequestSchema, async (request, user) => {
	await assertClassTeacher(user.id, request.classId)
	const schoolClass = await readDocument(schoolClassSchema, getClassRef(request.classId))
	const nowMs = Date.now()
	const entries = await changeAward(request, async (storedEntries, transaction) => {
		// A replay keeps any correction, deletion or undo since the first delivery.
		if (storedEntries) return storedEntries
		const studentIds = await readActiveStudentIds(transaction, request)
		return buildAwardEntries({ ...request, studentIds }, schoolClass.timeZone, nowMs)
	})
	await notifyOfSharedPoints(schoolClass, entries, nowMs)
})

/** Also accepts an award that has not arrived: the tombstone then makes its arrival a no-op. */
export const revokeAward = defineCallable(awardScopeSchema, async (scope, user) => {
	await assertClassTeacher(user.id, scope.classId)
	await changeAward(scope, () => [])
})

export const updatePointEntries = defineCallable(updatePointEntriesSchema, async (input, user, origin) => {
	await assertClassTeacher(user.id, input.classId)
	const schoolClass = await readDocument(schoolClassSchema, getClassRef(input.classId))
	const nowMs = Date.now()
	const isSelected = (entry: PointEntry): boolean => input.studentIds.includes(entry.studentId)
	const entries = await runOrderedTransaction(origin, getEntryRefs(input), (transaction) =>
		writeAwardChange(transaction, input, (storedEntries) => {
			if (!storedEntries?.some(isSelected))
				throw new AppError("not-found", `award ${input.awardId} has no entry for studentIds`)
			return storedEntries.map((entry) =>
				isSelected(entry) ? applyEntryChanges(entry, input.changes, nowMs) : entry,
			)
		}),
	)
	await notifyOfSharedPoints(schoolClass, entries.filter(isSelected), nowMs)
})

export const deletePointEntries = defineCallable(entrySelectionSchema, async (input, user, origin) => {
	await assertClassTeacher(user.id, input.classId)
	await runOrderedTransaction(origin, getEntryRefs(input), (transaction) =>
		writeAwardChange(transaction, input, (storedEntries) =>
			(storedEntries ?? []).filter((entry) => !input.studentIds.includes(entry.studentId)),
		),
	)
})
