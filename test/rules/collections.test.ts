import { collection, doc, getDocs, limit, query, setDoc } from "firebase/firestore"
import { listSourceCollections } from "../support/lifecycle/databaseScan"
import { defineAccessTable, MEMBERS, NOBODY } from "./support/accessTable"
import { PARTICIPANTS, seedActorThread } from "./support/actorThread"

const TEACHER = ["teacher"]
const OPERATOR = ["operator"]

const getRootPath = () => "/"
const getClassPath = ({ classPath }) => classPath

/** `[getParentPath, the actors who may list without a filter, collection names]`. Area tables cover the rest. */
const COLLECTION_GROUPS = [
	[getRootPath, NOBODY, ["users", "classes", "mediaFiles", "activeCalls", "articles"]],
	[
		getRootPath,
		NOBODY,
		["signInAttempts", "signInCodes", "inviteCodes", "transferCodes", "inviteRateLimits"],
	],
	[getRootPath, NOBODY, ["appleTokens", "requestTimes"]],
	[getRootPath, NOBODY, ["adServing", "impressionTokens", "adRateLimits"]],
	[getRootPath, OPERATOR, ["adCampaigns", "adReports", "articleSummaries"]],
	[() => "adCampaigns/absent", OPERATOR, ["adStatistics"]],
	[() => "mediaFiles/absent", NOBODY, ["chunks"]],
	[({ actors }) => `users/${actors.parent.id}`, ["parent"], ["notificationRequests"]],
	[getClassPath, MEMBERS, ["notices", "albums", "albumSummaries", "photos"]],
	[getClassPath, TEACHER, ["students", "memberships", "parentLinks", "blockedAccounts"]],
	[getClassPath, TEACHER, ["noticeDrafts", "noticeReads", "noticeReadSummaries"]],
	[getClassPath, TEACHER, ["correspondence", "responses", "responseRevisions"]],
	[getClassPath, TEACHER, ["submissionStatuses", "submissionSummaries"]],
	[getClassPath, TEACHER, ["progressNotes", "classRecords", "termComments"]],
	[getClassPath, TEACHER, ["observationSummaries", "noteLists", "pointPresets", "studentGroups"]],
	[getClassPath, TEACHER, ["pointEntries", "pointAwards", "pointSummaries", "classPointSummaries"]],
	[getClassPath, NOBODY, ["sharedPointSummaries", "sharedObservationSummaries"]],
	[getClassPath, NOBODY, ["threads", "settings", "archivedParentLinks", "studentPurges"]],
	[({ threadPath }) => threadPath, PARTICIPANTS, ["messages", "readCursors", "callLogs"]],
	[({ threadPath }) => `${threadPath}/callLogs/absent`, NOBODY, ["signals", "recordingTracks"]],
]

const rows = COLLECTION_GROUPS.flatMap(([getParentPath, readerNames, collectionNames]) =>
	collectionNames.flatMap((name) => {
		const getCollection = (request) => collection(request.db, getParentPath(request), name)
		return [
			[`list ${name}`, readerNames, (request) => getDocs(query(getCollection(request), limit(1)))],
			[`create an empty document in ${name}`, NOBODY, (request) => setDoc(doc(getCollection(request)), {})],
		]
	}),
)

defineAccessTable("every collection", seedActorThread, rows)

it("has a row for every collection that the source or the rules name", () => {
	const collectionNames = COLLECTION_GROUPS.flatMap(([, , names]) => names)

	expect(collectionNames.sort()).toEqual(listSourceCollections())
})
