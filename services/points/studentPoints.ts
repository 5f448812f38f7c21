import {
	getAggregateFromServer,
	limit,
	orderBy,
	query,
	sum,
	where,
	type DocumentReference,
	type Query,
} from "firebase/firestore"
import { MAX_DATE, MIN_DATE, type StudentDateScope } from "../../domain/observations/observation"
import { pointEntrySchema } from "../../domain/points/pointEntry"
import { studentPointSummarySchema } from "../../domain/points/pointSummary"
import type { ReportScope } from "../../domain/reports/reportScope"
import type { ServiceContext } from "../context"
import { getClassCollection, getClassDocument } from "../references"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

export const ENTRY_PAGE_SIZE = 20

type EntryScope = ReportScope & StudentDateScope

export function buildEntriesQuery(
	context: ServiceContext,
	{ classId, studentId, audience, startDate, endDate }: EntryScope,
): Query {
	if (audience === "teacher") {
		return query(
			getClassCollection(context, classId, "pointEntries"),
			where("studentId", "==", studentId),
			where("date", ">=", startDate ?? MIN_DATE),
			where("date", "<=", endDate ?? MAX_DATE),
			orderBy("date", "desc"),
			orderBy("awardedAt", "desc"),
		)
	}
	return query(
		getClassCollection(context, classId, "pointEntries"),
		where("studentId", "==", studentId),
		where("shared", "==", true),
		where("date", ">=", startDate ?? MIN_DATE),
		where("date", "<=", endDate ?? MAX_DATE),
		orderBy("date", "desc"),
		orderBy("awardedAt", "desc"),
	)
}

export function getPointSummaryRef(
	context: ServiceContext,
	{ classId, studentId, audience }: ReportScope,
): DocumentReference {
	return getClassDocument(
		context,
		classId,
		audience === "teacher" ? "pointSummaries" : "sharedPointSummaries",
		studentId,
	)
}

export const pointEntriesSubscription = defineListSubscription(
	"pointEntries",
	pointEntrySchema,
	(context, parameters: EntryScope & PageLimit) =>
		query(buildEntriesQuery(context, parameters), limit(parameters.limitCount)),
	{
		// Only the unfiltered first page stays subscribed, so another saved page could keep an unshared entry.
		isPersisted: ({ audience, startDate, limitCount }) =>
			audience === "teacher" || (startDate === null && limitCount === ENTRY_PAGE_SIZE),
	},
)

export const pointSummarySubscription = defineDocumentSubscription(
	"pointSummary",
	studentPointSummarySchema,
	getPointSummaryRef,
)

export async function fetchRangeTotal(context: ServiceContext, scope: EntryScope): Promise<number> {
	const snapshot = await getAggregateFromServer(buildEntriesQuery(context, scope), { total: sum("amount") })
	return snapshot.data().total
}
