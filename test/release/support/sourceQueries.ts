import { readdirSync, readFileSync } from "node:fs"
import ts from "typescript"

const SOURCE_DIRECTORIES = ["services", "adapters", "functions/src"]
const CONSTRAINT_PATTERN = /\b(where|orderBy)\(\s*(?:"([^"]+)"|[\w.]+(?:\(\))?)(?:,\s*"([^"]+)")?/g

function parseSourceFiles() {
	return SOURCE_DIRECTORIES.flatMap((directory) =>
		readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
	)
		.filter((path) => path.endsWith(".ts"))
		.map((path) => ts.createSourceFile(path, readFileSync(path, "utf8"), ts.ScriptTarget.Latest, true))
}

/** Whether `node` is a client `query(…)` call, or an Admin SDK chain that ends in `where` or `orderBy`. */
function isQueryCall(node) {
	return ts.isCallExpression(node) && /^query$|\.(where|orderBy)$/.test(node.expression.getText())
}

function findQueryCalls(node) {
	return isQueryCall(node) ? [node] : node.getChildren().flatMap(findQueryCalls)
}

/** The last string literal in `baseText`, or the first in the declaration of the helper that it starts with. */
function resolveCollectionName(baseText, sourceFiles) {
	const literal = /"(\w+)"[^"]*$/.exec(baseText)
	if (literal) return literal[1]
	const helperName = /\w+/.exec(baseText.replace(/^query\(/, ""))[0]
	const declarationPattern = new RegExp(`^(?:export )?(?:function|const) ${helperName}\\b[^"]*"(\\w+)"`, "m")
	return sourceFiles.map((file) => declarationPattern.exec(file.text)?.[1]).find(Boolean)
}

/** Replaces each `...buildConstraints` spread in a query's text with that function's declaration. */
function inlineSpreadConstraints(queryText, sourceFiles) {
	const declarations = sourceFiles.flatMap((file) => file.statements.filter(ts.isFunctionDeclaration))
	return queryText.replace(/\.\.\.(build\w+Constraints)/g, (_spread, functionName) =>
		declarations.find(({ name }) => name.text === functionName).getText(),
	)
}

/** Every filtered or ordered Firestore query in the app and the functions. */
export function listSourceQueries() {
	const sourceFiles = parseSourceFiles()
	return sourceFiles.flatMap((file) =>
		findQueryCalls(file).flatMap((call) => {
			const queryText = inlineSpreadConstraints(call.getText(), sourceFiles)
			const matches = [...queryText.matchAll(CONSTRAINT_PATTERN)]
			if (matches.length === 0) return []
			const baseText = queryText.slice(0, matches[0].index)
			return {
				path: file.fileName,
				collectionName: resolveCollectionName(baseText, [file, ...sourceFiles]),
				queryScope: baseText.includes("collectionGroup(") ? "COLLECTION_GROUP" : "COLLECTION",
				constraints: matches.map(([, method, field, operator]) => ({ method, field, operator })),
				// An aggregation needs its field in the index, so it counts for each query of its file.
				summedField: /\bsum\("(\w+)"\)/.exec(file.text)?.[1],
			}
		}),
	)
}
