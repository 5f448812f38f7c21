import { compact } from "es-toolkit/array/compact"
import { getDocFromServer, getDocsFromServer, limit, query, startAfter, type Query } from "firebase/firestore"
import type { z } from "zod"
import { parseDocument, parseDocuments } from "../../domain/documents"
import { progressNoteSchema, type ProgressNote } from "../../domain/notes/progressNote"
import type { StudentDateScope } from "../../domain/observations/observation"
import { pointEntrySchema, type PointEntry } from "../../domain/points/pointEntry"
import {
	EMPTY_POINT_SUMMARY,
	studentPointSummarySchema,
	summarizeEntries,
	type PointSummary,
} from "../../domain/points/pointSummary"
import { classRecordSchema, type ClassRecord } from "../../domain/records/classRecord"
import { toDateBounds } from "../../domain/reports/dateRange"
import type { ExportOptions, PrintedReport, TabularReport } from "../../domain/reports/reportContent"
import type { ReportScope } from "../../domain/reports/reportScope"
import { termCommentSchema } from "../../domain/reports/termComment"
import type { Student } from "../../domain/roster/student"
import { applyRequestTimeout } from "../../helpers/timeout"
import type { ServiceContext } from "../context"
import { getMediaUri, readDataUri, THUMBNAIL_DESCRIPTION } from "../media/mediaFiles"
import { buildSharedStudentNotesQuery, buildStudentNotesQuery } from "../notes/noteSubscriptions"
import { buildEntriesQuery, getPointSummaryRef } from "../points/studentPoints"
import { buildSharedStudentRecordsQuery, buildStudentRecordsQuery } from "../records/recordSubscriptions"
import type { PageLimit } from "../subscriptions/firestoreSubscriptions"
import { buildTermCommentQuery } from "./termCommentSubscriptions"

const EXPORT_PAGE_SIZE = 1000

type ExportScope = ReportScope & StudentDateScope & PageLimit

function getExportScope({ classId, audience, range }: ExportOptions, student: Student): ExportScope {
	return { classId, studentId: student.id, audience, ...toDateBounds(range), limitCount: EXPORT_PAGE_SIZE }
}

/** Reads from the server, because a cached item may no longer be shared. */
async function fetchAllPages<Item>(schema: z.ZodType<Item>, itemQuery: Query): Promise<Item[]> {
	const page = await applyRequestTimeout(getDocsFromServer(query(itemQuery, limit(EXPORT_PAGE_SIZE))))
	const items = parseDocuments(schema, page)
	if (page.size < EXPORT_PAGE_SIZE) return items
	return [...items, ...(await fetchAllPages(schema, query(itemQuery, startAfter(page.docs.at(-1)))))]
}

function fetchEntries(context: ServiceContext, scope: ExportScope): Promise<PointEntry[]> {
	return fetchAllPages(pointEntrySchema, buildEntriesQuery(context, scope))
}

function fetchNotes(context: ServiceContext, scope: ExportScope): Promise<ProgressNote[]> {
	const buildQuery = scope.audience === "teacher" ? buildStudentNotesQuery : buildSharedStudentNotesQuery
	return fetchAllPages(progressNoteSchema, buildQuery(context, scope))
}

function fetchRecords(context: ServiceContext, scope: ExportScope): Promise<ClassRecord[]> {
	const buildQuery = scope.audience === "teacher" ? buildStudentRecordsQuery : buildSharedStudentRecordsQuery
	return fetchAllPages(classRecordSchema, buildQuery(context, scope))
}

async function fetchSummary(context: ServiceContext, scope: ExportScope): Promise<PointSummary> {
	if (scope.startDate !== null) return summarizeEntries(await fetchEntries(context, scope))
	const snapshot = await applyRequestTimeout(getDocFromServer(getPointSummaryRef(context, scope)))
	return snapshot.exists() ? parseDocument(studentPointSummarySchema, snapshot) : EMPTY_POINT_SUMMARY
}

async function fetchThumbnailUri(context: ServiceContext, fileId: string): Promise<[string, string]> {
	const uri = await getMediaUri(context, fileId, THUMBNAIL_DESCRIPTION)
	return [fileId, await readDataUri(context, uri, THUMBNAIL_DESCRIPTION.mime)]
}

export async function fetchPrintedReport(
	context: ServiceContext,
	options: ExportOptions,
	student: Student,
): Promise<PrintedReport> {
	const scope = getExportScope(options, student)
	const [summary, comments, notes, records] = await Promise.all([
		fetchSummary(context, scope),
		fetchAllPages(termCommentSchema, buildTermCommentQuery(context, scope)),
		fetchNotes(context, scope),
		fetchRecords(context, scope),
	])
	const attachments = [...notes.map((note) => note.photo), ...records.map((record) => record.attachment)]
	const thumbnailIds = options.hasPhotos
		? compact(attachments.map((attachment) => attachment?.thumbnailFileId))
		: []
	const thumbnailUris = new Map(
		await Promise.all(thumbnailIds.map((fileId) => fetchThumbnailUri(context, fileId))),
	)
	const termComment = comments.find((comment) => comment.text !== "") ?? null
	return { student, summary, termComment, notes, records, thumbnailUris }
}

export async function fetchTabularReport(
	context: ServiceContext,
	options: ExportOptions,
	student: Student,
): Promise<TabularReport> {
	const scope = getExportScope(options, student)
	const [entries, notes] = await Promise.all([fetchEntries(context, scope), fetchNotes(context, scope)])
	return { student, entries, notes }
}
