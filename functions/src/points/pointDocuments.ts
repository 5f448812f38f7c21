import type { DocumentData, DocumentReference } from "firebase-admin/firestore"
import { toNullableDate } from "../../../domain/documents"
import { CLASS_POINT_SUMMARY_ID } from "../../../domain/points/classPointSummary"
import { getPointEntryId, type AwardScope, type EntrySelection } from "../../../domain/points/pointAward"
import type { PointEntry } from "../../../domain/points/pointEntry"
import { getClassCollection } from "../admin"

export function getAwardRef({ classId, awardId }: AwardScope): DocumentReference {
	return getClassCollection(classId, "pointAwards").doc(awardId)
}

export function getEntryRefs({ classId, awardId, studentIds }: EntrySelection): DocumentReference[] {
	const entries = getClassCollection(classId, "pointEntries")
	return studentIds.map((studentId) => entries.doc(getPointEntryId(awardId, studentId)))
}

export function getClassSummaryRef(classId: string): DocumentReference {
	return getClassCollection(classId, "classPointSummaries").doc(CLASS_POINT_SUMMARY_ID)
}

export function toEntryDocument({ id, awardedAt, sharedAt, ...fields }: PointEntry): DocumentData {
	return {
		...fields,
		awardedAt: new Date(awardedAt),
		sharedAt: toNullableDate(sharedAt),
	}
}

/** An award without entries is a tombstone. It has no `awardedAt`, so the history's query skips it. */
export function toAwardDocument(entries: PointEntry[]): DocumentData {
	const [firstEntry] = entries
	return {
		studentIds: entries.map((entry) => entry.studentId),
		entries: entries.map((entry) => ({ id: entry.id, ...toEntryDocument(entry) })),
		...(firstEntry && { awardedAt: new Date(firstEntry.awardedAt) }),
	}
}
