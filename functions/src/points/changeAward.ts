import { differenceBy, differenceWith, isEqual, uniq } from "es-toolkit"
import type { CollectionReference, Transaction } from "firebase-admin/firestore"
import {
	classPointSummarySchema,
	EMPTY_CLASS_POINT_SUMMARY,
	updateClassSummary,
} from "../../../domain/points/classPointSummary"
import { pointAwardSchema, type AwardScope } from "../../../domain/points/pointAward"
import type { PointEntry } from "../../../domain/points/pointEntry"
import {
	buildEmptyStudentSummary,
	filterEntryDiff,
	studentPointSummarySchema,
	updateStudentSummary,
	type EntryDiff,
	type StudentPointSummary,
} from "../../../domain/points/pointSummary"
import { firestore, getClassCollection } from "../admin"
import { parseOptionalDocument } from "../documents"
import { getAwardRef, getClassSummaryRef, toAwardDocument, toEntryDocument } from "./pointDocuments"

/** Maps an award's entries, or null if its ID is new, to its next entries. */
type GetNextEntries = (
	entries: PointEntry[] | null,
	transaction: Transaction,
) => PointEntry[] | Promise<PointEntry[]>

/** The summaries of the students in `diff`, with `diff` applied. */
async function readNextSummaries(
	transaction: Transaction,
	collection: CollectionReference,
	diff: EntryDiff,
): Promise<StudentPointSummary[]> {
	const studentIds = uniq([...diff.removedEntries, ...diff.addedEntries].map((entry) => entry.studentId))
	if (studentIds.length === 0) return []
	const snapshots = await transaction.getAll(...studentIds.map((studentId) => collection.doc(studentId)))
	return snapshots.map((snapshot) => {
		const summary = parseOptionalDocument(studentPointSummarySchema, snapshot)
		return updateStudentSummary(summary ?? buildEmptyStudentSummary(snapshot.id), diff)
	})
}

function writeSummaries(
	transaction: Transaction,
	collection: CollectionReference,
	summaries: StudentPointSummary[],
): void {
	for (const summary of summaries) {
		if (summary.weeks.length > 0) transaction.set(collection.doc(summary.studentId), summary)
		else transaction.delete(collection.doc(summary.studentId))
	}
}

function writeEntries(
	transaction: Transaction,
	classId: string,
	{ removedEntries, addedEntries }: EntryDiff,
): void {
	const collection = getClassCollection(classId, "pointEntries")
	const deletedEntries = differenceBy(removedEntries, addedEntries, (entry) => entry.id)
	for (const entry of deletedEntries) transaction.delete(collection.doc(entry.id))
	for (const entry of addedEntries) transaction.set(collection.doc(entry.id), toEntryDocument(entry))
}

/** Writes an award, its entries and every affected summary. Resolves with the entries. */
export async function writeAwardChange(
	transaction: Transaction,
	{ classId, awardId }: AwardScope,
	getNextEntries: GetNextEntries,
): Promise<PointEntry[]> {
	const awardRef = getAwardRef({ classId, awardId })
	const classSummaryRef = getClassSummaryRef(classId)
	const summaryCollection = getClassCollection(classId, "pointSummaries")
	const sharedSummaryCollection = getClassCollection(classId, "sharedPointSummaries")

	const [awardSnapshot, classSnapshot] = await transaction.getAll(awardRef, classSummaryRef)
	const storedEntries = parseOptionalDocument(pointAwardSchema, awardSnapshot)?.entries ?? null
	const entries = await getNextEntries(storedEntries, transaction)
	const diff = {
		removedEntries: differenceWith(storedEntries ?? [], entries, isEqual),
		addedEntries: differenceWith(entries, storedEntries ?? [], isEqual),
	}
	// A private change does not write the shared summary, whose update time a parent can read.
	const sharedDiff = filterEntryDiff(diff, (entry) => entry.shared)
	const [summaries, sharedSummaries] = await Promise.all([
		readNextSummaries(transaction, summaryCollection, diff),
		readNextSummaries(transaction, sharedSummaryCollection, sharedDiff),
	])
	const classSummary =
		parseOptionalDocument(classPointSummarySchema, classSnapshot) ?? EMPTY_CLASS_POINT_SUMMARY

	transaction.set(awardRef, toAwardDocument(entries))
	transaction.set(classSummaryRef, updateClassSummary(classSummary, { id: awardId, entries }, summaries))
	writeEntries(transaction, classId, diff)
	writeSummaries(transaction, summaryCollection, summaries)
	writeSummaries(transaction, sharedSummaryCollection, sharedSummaries)
	return entries
}

export function changeAward(scope: AwardScope, getNextEntries: GetNextEntries): Promise<PointEntry[]> {
	return firestore.runTransaction((transaction) => writeAwardChange(transaction, scope, getNextEntries))
}
