import { isEqual, uniq } from "es-toolkit"
import { readdirSync, readFileSync } from "node:fs"
import { firestore } from "../../../functions/src/admin"

const CODE_PATTERN =
	/\b(?:collection|collectionGroup|getClassCollection|getClassDocument)\([^"()]*"(\w+)"[,)]/g
const RULES_PATTERN = /\/(\w+)\/\{/g

function matchInDirectory(directory, pattern) {
	return readdirSync(directory, { recursive: true })
		.filter((name) => /\.(ts|rules)$/.test(name))
		.flatMap((name) => [...readFileSync(`${directory}/${name}`, "utf8").matchAll(pattern)])
		.map((match) => match[1])
}

/** Every collection that the app, the functions or the rules name. */
export function listSourceCollections() {
	const names = [
		...["functions/src", "services", "adapters"].flatMap((path) => matchInDirectory(path, CODE_PATTERN)),
		...matchInDirectory("rules", RULES_PATTERN),
	]
	return uniq(names).sort()
}

/** Every document of the database, other tests' included, as `{ path, collectionName, data, text }`. */
export async function readDatabase() {
	const snapshots = await Promise.all(
		listSourceCollections().map((name) => {
			const query = firestore.collectionGroup(name)
			// A chunk's path identifies its file, and other tests store hundreds of megabytes of content.
			return (name === "chunks" ? query.select() : query).get()
		}),
	)
	return snapshots
		.flatMap((snapshot) => snapshot.docs)
		.map((document) => {
			const { path, parent } = document.ref
			const data = document.data()
			return { path, collectionName: parent.id, data, text: path + JSON.stringify(data) }
		})
}

function hasAnyTerm({ text }, terms) {
	return terms.some((term) => text.includes(term))
}

/** The documents that have one of `terms` in their path, a key or a value. */
export function filterDocuments(documents, terms) {
	return documents.filter((document) => hasAnyTerm(document, terms))
}

export function listPaths(documents) {
	return documents.map(({ path }) => path).sort()
}

/** The documents of `before` that had none of `terms`, and are changed or missing in `after`. */
export function findUnrelatedChanges(before, after, terms) {
	const dataByPath = new Map(after.map(({ path, data }) => [path, data]))
	return before.filter(
		(document) => !hasAnyTerm(document, terms) && !isEqual(document.data, dataByPath.get(document.path)),
	)
}

/** The documents of `after` that had one of `terms` in `before`. */
export function findRetainedDocuments(before, after, terms) {
	const paths = new Set(listPaths(filterDocuments(before, terms)))
	return after.filter(({ path }) => paths.has(path))
}
