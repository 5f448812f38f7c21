import { groupBy } from "es-toolkit"
import type { DocumentData } from "firebase-admin/firestore"
import { randomUUID } from "node:crypto"
import { schoolClassSchema } from "../../../domain/classes/schoolClass"
import { toStudentTotal } from "../../../domain/points/classPointSummary"
import { buildAwardEntries, type AwardRequest } from "../../../domain/points/pointAward"
import type { PointEntry } from "../../../domain/points/pointEntry"
import type { PointPreset } from "../../../domain/points/pointPreset"
import { summarizeEntries, type StudentPointSummary } from "../../../domain/points/pointSummary"
import type { StudentGroup } from "../../../domain/points/studentGroup"
import { getClassCollection, getClassRef } from "../../../functions/src/admin"
import { readDocument } from "../../../functions/src/documents"
import {
	getClassSummaryRef,
	toAwardDocument,
	toEntryDocument,
} from "../../../functions/src/points/pointDocuments"
import { writeDocuments, type DocumentWrite } from "./writeDocuments"

export type SeedAward = Pick<AwardRequest, "studentIds"> & Partial<Omit<AwardRequest, "classId">>

function summarizeByStudent(entries: PointEntry[]): StudentPointSummary[] {
	return Object.entries(groupBy(entries, (entry) => entry.studentId)).map(([studentId, studentEntries]) => ({
		studentId,
		...summarizeEntries(studentEntries),
		recentAwardIds: [],
	}))
}

/** A private +1 for Teamwork, made now, unless `award` says otherwise. */
export function buildAwardRequest(classId: string, award: SeedAward): AwardRequest {
	return {
		classId,
		awardId: randomUUID(),
		amount: 1,
		reason: "Teamwork",
		shared: false,
		awardedAt: Date.now(),
		...award,
	}
}

/** Writes a class's whole point history in batches. Call it once for a class: it replaces the summaries. */
export async function seedPointAwards(classId: string, awards: SeedAward[]): Promise<AwardRequest[]> {
	const { timeZone } = await readDocument(schoolClassSchema, getClassRef(classId))
	const requests = awards.map((award) => buildAwardRequest(classId, award))
	const entries: PointEntry[] = []
	const writes: DocumentWrite[] = []
	const addWrite = (collectionName: string, id: string, data: DocumentData): void =>
		void writes.push([getClassCollection(classId, collectionName).doc(id), data])

	for (const request of requests) {
		const awardEntries = buildAwardEntries(request, timeZone, request.awardedAt)
		entries.push(...awardEntries)
		addWrite("pointAwards", request.awardId, toAwardDocument(awardEntries))
	}
	const summaries = summarizeByStudent(entries)
	const sharedSummaries = summarizeByStudent(entries.filter((entry) => entry.shared))
	for (const entry of entries) addWrite("pointEntries", entry.id, toEntryDocument(entry))
	for (const summary of summaries) addWrite("pointSummaries", summary.studentId, summary)
	for (const summary of sharedSummaries) addWrite("sharedPointSummaries", summary.studentId, summary)
	writes.push([getClassSummaryRef(classId), { totals: summaries.map(toStudentTotal), recentAwardIds: [] }])

	await writeDocuments(writes)
	return requests
}

export async function seedPointPreset(classId: string, { id, ...preset }: PointPreset): Promise<void> {
	await getClassCollection(classId, "pointPresets").doc(id).set(preset)
}

export async function seedStudentGroup(classId: string, { id, ...group }: StudentGroup): Promise<void> {
	await getClassCollection(classId, "studentGroups").doc(id).set(group)
}
