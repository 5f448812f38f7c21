import { sortBy, uniqBy } from "es-toolkit"
import { listSourceQueries } from "./sourceQueries"

const EQUALITY_OPERATORS = ["==", "in", "array-contains", "array-contains-any"]

function toIndexField({ field, operator }) {
	if (operator?.startsWith("array-contains")) return { fieldPath: field, arrayConfig: "CONTAINS" }
	return { fieldPath: field, order: operator === "desc" ? "DESCENDING" : "ASCENDING" }
}

/** The field lists of the indexes that one query uses. Equality filters alone merge single-field indexes. */
function listIndexFields({ constraints, summedField }) {
	const equalities = constraints.filter(({ operator }) => EQUALITY_OPERATORS.includes(operator))
	const orderings = constraints.filter(({ method }) => method === "orderBy")
	if (equalities.length === constraints.length)
		return equalities.map((constraint) => [toIndexField(constraint)])
	const fields = uniqBy(
		[...sortBy(equalities, ["field"]), ...orderings, ...constraints],
		({ field }) => field,
	).map(toIndexField)
	return summedField
		? [fields, [...fields, { fieldPath: summedField, order: fields.at(-1).order }]]
		: [fields]
}

/** The indexes that Firestore does not create by itself, in the format of firestore.indexes.json. */
export function listRequiredIndexes() {
	const indexes = listSourceQueries().flatMap((query) =>
		listIndexFields(query).map((fields) => ({
			collectionGroup: query.collectionName ?? `unknown collection in ${query.path}`,
			queryScope: query.queryScope,
			fields,
		})),
	)
	const uniqueIndexes = sortBy(
		uniqBy(indexes, (index) => JSON.stringify(index)),
		["collectionGroup"],
	)
	return {
		compositeIndexes: uniqueIndexes.filter(({ fields }) => fields.length > 1),
		groupFieldIndexes: uniqueIndexes.filter(
			({ fields, queryScope }) => fields.length === 1 && queryScope === "COLLECTION_GROUP",
		),
	}
}
