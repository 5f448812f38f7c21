import { limit, orderBy, where, type QueryConstraint } from "firebase/firestore"
import { MAX_DATE, MIN_DATE, type StudentDateScope } from "../../domain/observations/observation"
import type { PageLimit } from "../subscriptions/firestoreSubscriptions"

export type StudentDatePage = StudentDateScope & PageLimit

/** The newest notes or records of a date range. */
export function buildDatePageConstraints({
	startDate,
	endDate,
	limitCount,
}: StudentDatePage): QueryConstraint[] {
	return [
		where("date", ">=", startDate ?? MIN_DATE),
		where("date", "<=", endDate ?? MAX_DATE),
		orderBy("date", "desc"),
		orderBy("createdAt", "desc"),
		limit(limitCount),
	]
}
