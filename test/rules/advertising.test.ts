import {
	collection,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	limit,
	orderBy,
	query,
	setDoc,
	updateDoc,
	where,
} from "firebase/firestore"
import { seedCampaign } from "../../dev/seed/builders/ads"
import { seedArticle } from "../../dev/seed/builders/education"
import { firestore } from "../../functions/src/admin"
import { ACTIVE_USERS, defineAccessTable, MEMBERS, NOBODY } from "./support/accessTable"

const OPERATOR = ["operator"]
const CAMPAIGN_PATH = "adCampaigns/rules-campaign"
const SERVER_ONLY_PATHS = ["adServing/index", "impressionTokens/rules-token", "adRateLimits/rules-limit"]
const READ_ONLY_PATHS = [
	CAMPAIGN_PATH,
	"adCampaigns/absent",
	`${CAMPAIGN_PATH}/adStatistics/2030-03-01`,
	"adReports/absent",
	"articles/rules-published",
	"articles/absent",
	"articleSummaries/rules-published",
]

function listDocuments(path, ...constraints) {
	return ({ db }) => getDocs(query(collection(db, path), ...constraints, limit(1)))
}

async function seedDocuments() {
	await seedCampaign({ id: "rules-campaign", state: "draft" })
	await seedArticle({ id: "rules-published" })
	await seedArticle({ id: "rules-draft", status: "draft" })
	await firestore.doc("impressionTokens/rules-token").set({ hasImpression: true })
}

defineAccessTable("advertising and articles", seedDocuments, [
	["get a campaign", OPERATOR, ({ db }) => getDoc(doc(db, CAMPAIGN_PATH))],
	["list campaigns", OPERATOR, listDocuments("adCampaigns", orderBy("endAt", "desc"))],
	[
		"list statistics",
		OPERATOR,
		listDocuments(`${CAMPAIGN_PATH}/adStatistics`, where("date", ">=", "2030-03-01")),
	],
	["list reported ads", OPERATOR, listDocuments("adReports", orderBy("reportCount", "desc"))],
	["get a published article", ACTIVE_USERS, ({ db }) => getDoc(doc(db, "articles/rules-published"))],
	["get a draft article", OPERATOR, ({ db }) => getDoc(doc(db, "articles/rules-draft"))],
	[
		"list published summaries",
		ACTIVE_USERS,
		listDocuments("articleSummaries", where("status", "==", "published"), orderBy("month", "desc")),
	],
	["list all summaries", OPERATOR, listDocuments("articleSummaries", orderBy("month", "desc"))],
	...SERVER_ONLY_PATHS.map((path) => [`get ${path}`, NOBODY, ({ db }) => getDoc(doc(db, path))]),
	...[...SERVER_ONLY_PATHS, ...READ_ONLY_PATHS].map((path) => [
		`write ${path}`,
		NOBODY,
		({ db }) => setDoc(doc(db, path), { clickCount: 1 }, { merge: true }),
	]),
	["delete a campaign", NOBODY, ({ db }) => deleteDoc(doc(db, CAMPAIGN_PATH))],
	["delete an article", NOBODY, ({ db }) => deleteDoc(doc(db, "articles/rules-published"))],
	[
		"change one's own isOperator",
		NOBODY,
		({ db, actor, actors }) =>
			updateDoc(doc(db, "users", actor.id), { isOperator: actor !== actors.operator }),
	],
	[
		"grant isOperator to a parent",
		NOBODY,
		({ db, actors }) => updateDoc(doc(db, "users", actors.parent.id), { isOperator: true }),
	],
	["get a class", MEMBERS, ({ db, classPath }) => getDoc(doc(db, classPath))],
	["list classes", NOBODY, listDocuments("classes")],
	["list users", NOBODY, listDocuments("users")],
	...["students", "parentLinks", "memberships"].map((name) => [
		`list a class's ${name}`,
		["teacher"],
		({ db, classPath }) => getDocs(collection(db, classPath, name)),
	]),
])
