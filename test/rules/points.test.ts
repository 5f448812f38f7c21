import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from "firebase/firestore"
import { seedPointAwards } from "../../dev/seed/builders/points"
import { presetIconSchema } from "../../domain/points/pointPreset"
import { buildEntriesQuery, fetchRangeTotal } from "../../services/points/studentPoints"
import { markClassArchived } from "../support/fixtures"
import { CONFIRMED_PARENTS, defineAccessTable, NOBODY } from "./support/accessTable"

const TEACHER = ["teacher"]
const READERS = ["teacher", ...CONFIRMED_PARENTS]
const PRESET = {
	reason: "Teamwork",
	amount: 2,
	shared: false,
	icon: "people",
	sortIndex: 0,
	isDeleted: false,
}
const GROUP = { name: "Otters", studentIds: ["s1", "s2"] }

async function seedAwards({ classId, student }) {
	await seedPointAwards(classId, [
		{ awardId: "shared", studentIds: [student.id], amount: 3, shared: true },
		{ awardId: "private", studentIds: [student.id], amount: -1 },
	])
}

function getScope({ classId, student }, audience) {
	return { classId, studentId: student.id, audience, startDate: null, endDate: null }
}

const listEntries = (audience) => (request) =>
	getDocs(buildEntriesQuery({ firestore: request.db }, getScope(request, audience)))
const sumEntries = (audience) => (request) =>
	fetchRangeTotal({ firestore: request.db }, getScope(request, audience))
const getEntry =
	(awardId) =>
	({ db, classPath, student }) =>
		getDoc(doc(db, classPath, "pointEntries", `${awardId}_${student.id}`))
const getSummary =
	(name) =>
	({ db, classPath, student }) =>
		getDoc(doc(db, classPath, name, student.id))
const listCollection =
	(name) =>
	({ db, classPath }) =>
		getDocs(collection(db, classPath, name))
const writeDocument =
	(name, data) =>
	({ db, classPath }) =>
		setDoc(doc(db, classPath, name, "d1"), data)
const deleteDocument =
	(name) =>
	({ db, classPath }) =>
		deleteDoc(doc(db, classPath, name, "d1"))

const SERVER_COLLECTIONS = [
	"pointEntries",
	"pointAwards",
	"classPointSummaries",
	"pointSummaries",
	"sharedPointSummaries",
]

defineAccessTable("point entries and summaries", seedAwards, [
	["get a shared entry", READERS, getEntry("shared")],
	["get a private entry", TEACHER, getEntry("private")],
	["run the parent's query", READERS, listEntries("parent")],
	["run the teacher's query", TEACHER, listEntries("teacher")],
	["sum the parent's query", READERS, sumEntries("parent")],
	["sum the teacher's query", TEACHER, sumEntries("teacher")],
	["get the shared summary", READERS, getSummary("sharedPointSummaries")],
	["get the full summary", TEACHER, getSummary("pointSummaries")],
	["list sharedPointSummaries", NOBODY, listCollection("sharedPointSummaries")],
	...["pointAwards", "classPointSummaries", "pointSummaries"].map((name) => [
		`list ${name}`,
		TEACHER,
		listCollection(name),
	]),
	...SERVER_COLLECTIONS.map((name) => [`write ${name}`, NOBODY, writeDocument(name, { amount: 10 })]),
])

defineAccessTable("point presets and student groups", () => ({}), [
	["list presets", TEACHER, listCollection("pointPresets")],
	[
		"write a preset with each icon",
		TEACHER,
		async (request) => {
			for (const icon of presetIconSchema.options)
				await writeDocument("pointPresets", { ...PRESET, icon })(request)
		},
	],
	...[{ amount: 0 }, { amount: -11 }, { reason: " " }, { icon: "skull" }, { color: "red" }].map((fields) => [
		`write a preset with ${JSON.stringify(fields)}`,
		NOBODY,
		writeDocument("pointPresets", { ...PRESET, ...fields }),
	]),
	["list groups", TEACHER, listCollection("studentGroups")],
	["write a group", TEACHER, writeDocument("studentGroups", GROUP)],
	["write a group without students", NOBODY, writeDocument("studentGroups", { ...GROUP, studentIds: [] })],
	[
		"write a group with a 61-character name",
		NOBODY,
		writeDocument("studentGroups", { ...GROUP, name: "a".repeat(61) }),
	],
	["delete a group", TEACHER, deleteDocument("studentGroups")],
])

defineAccessTable("points in an archived class", ({ classId }) => markClassArchived(classId), [
	["write a preset", NOBODY, writeDocument("pointPresets", PRESET)],
	["write a group", NOBODY, writeDocument("studentGroups", GROUP)],
	["delete a group", NOBODY, deleteDocument("studentGroups")],
])
