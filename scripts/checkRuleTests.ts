import { initializeTestEnvironment } from "@firebase/rules-unit-testing"
import { invariant, noop } from "es-toolkit"
import { readdirSync, readFileSync } from "node:fs"
import { EMULATOR_PROJECT_ID } from "../dev/emulators/ports"
import { runScript } from "../dev/runner/processes"
import { accessTables, type AccessRow, type AccessTable } from "../test/rules/support/tableRegistry"
import { joinRuleSections } from "./joinRuleSections"

// Loosens each allow statement in turn, and fails unless an access table detects every such mutation.
// Usage: npm run test:rule-coverage -- [rules file name...]

const ALLOW_PATTERN = /allow ([\w, ]+): if [^;]+;/g
const TEST_FILE_NAMES = new Map([
	["ads.rules", "advertising.test.ts"],
	["education.rules", "advertising.test.ts"],
])

const MUTATORS: Record<string, (statement: string) => string> = {
	"without a condition": (statement) => statement.replace(/: if [^;]+/, ": if true"),
	"without the archive check": (statement) =>
		statement.replace("canTeacherWrite", "isTeacher").replace("canMemberWrite", "isMember"),
}

interface Mutation {
	label: string
	source: string
	isWrite: boolean
}

const seededRows = new Map<AccessTable, AccessRow[]>()

function readRuleFile(fileName: string): string {
	return readFileSync(`rules/${fileName}`, "utf8")
}

function listMutations(fileName: string): Mutation[] {
	const source = readRuleFile(fileName)
	const mutations = [...source.matchAll(ALLOW_PATTERN)].flatMap(({ 0: statement, 1: methods = "", index }) =>
		Object.entries(MUTATORS).map(([description, mutate]) => ({
			label: `${fileName}:${source.slice(0, index).split("\n").length} "allow ${methods}" ${description}`,
			source: source.slice(0, index) + mutate(statement) + source.slice(index + statement.length),
			isWrite: !["read", "get", "list"].includes(methods),
		})),
	)
	return mutations.filter((mutation) => mutation.source !== source)
}

/** Loads the rules into the emulator, with `source` as the content of `fileName`. */
async function loadRules(fileName: string, source = readRuleFile(fileName)): Promise<void> {
	const sections = readdirSync("rules").map((name) => (name === fileName ? source : readRuleFile(name)))
	await initializeTestEnvironment({
		projectId: EMULATOR_PROJECT_ID,
		firestore: { rules: joinRuleSections(sections) },
	})
}

const tablesByTestFile = new Map<string, AccessTable[]>()

async function importTables(ruleFileName: string): Promise<AccessTable[]> {
	const testFileName = TEST_FILE_NAMES.get(ruleFileName) ?? ruleFileName.replace(".rules", ".test.ts")
	await import(`../test/rules/${testFileName}`)
	const tables = tablesByTestFile.get(testFileName) ?? accessTables.splice(0)
	tablesByTestFile.set(testFileName, tables)
	return tables
}

/** Resolves with the name of the first row that allows an unlisted actor, or null. */
async function findFailingRow(tables: AccessTable[], isWrite: boolean): Promise<string | null> {
	for (const table of tables) {
		const rows = seededRows.get(table) ?? (await table.seedRows())
		seededRows.set(table, rows)
		for (const row of rows) {
			if ((await row.findUnexpectedActors()).length === 0) continue
			// The fixture is reusable only while every write was denied.
			if (isWrite) seededRows.delete(table)
			return `${table.title} > ${row.operation}`
		}
	}
	return null
}

/** Resolves with the number of undetected mutations. */
async function checkRuleFile(fileName: string): Promise<number> {
	const tables = await importTables(fileName)
	const baselineFailure = await findFailingRow(tables, false)
	invariant(baselineFailure === null, `row "${baselineFailure}" fails without a mutation`)
	let undetectedCount = 0
	try {
		for (const { label, source, isWrite } of listMutations(fileName)) {
			await loadRules(fileName, source)
			const failingRow = await findFailingRow(tables, isWrite)
			if (failingRow === null) undetectedCount += 1
			console.log(`${label}: ${failingRow ?? "UNDETECTED"}`)
		}
	} finally {
		await loadRules(fileName)
	}
	return undetectedCount
}

runScript(async () => {
	// Importing a test file then only registers its tables.
	Object.assign(globalThis, { describe: noop })
	const requestedNames = process.argv.length > 2 ? process.argv.slice(2) : readdirSync("rules")
	const fileNames = requestedNames.filter((fileName) => listMutations(fileName).length > 0)
	let undetectedCount = 0
	for (const fileName of fileNames) undetectedCount += await checkRuleFile(fileName)
	const summary = `${undetectedCount} of ${fileNames.flatMap(listMutations).length} mutations are undetected.`
	invariant(undetectedCount === 0, summary)
	console.log(summary)
})
