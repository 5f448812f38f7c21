import { randomUUID } from "node:crypto"
import { seedFinishedCall } from "../../../dev/seed/builders/calls"
import { buildCampaign } from "../../../dev/seed/builders/campaignFields"
import { seedInviteCode } from "../../../dev/seed/builders/classes"
import { buildSubmission, seedCorrespondence } from "../../../dev/seed/builders/correspondence"
import { seedArticle } from "../../../dev/seed/builders/education"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { seedTransferCode } from "../../../dev/seed/builders/transfers"
import { ACTIVE_USERS, CLASS_PARENTS, NOBODY, STUDENT_PARENTS } from "../../rules/support/accessTable"
import { PARTICIPANTS, seedActorThread } from "../../rules/support/actorThread"
import { OPEN_AD_REQUEST } from "../../support/ads"
import { markClassArchived } from "../../support/fixtures"
import { callables, defineCallableTable } from "./callableTable"

const TEACHER = ["teacher"]
const OPERATOR = ["operator"]
const TEACHER_ACCOUNTS = ["teacher", "otherTeacher"]
const PARENT_ACCOUNTS = [...CLASS_PARENTS, "unlinkedParent", "operator"]

const FILE = { kind: "document", name: "Plan.pdf", mime: "application/pdf", content: Buffer.from("plan") }
const CLASS_DETAILS = { name: "4-1", school: "Hillside", grade: 4, year: 2027 }
const AMENDMENT = { opensAt: null, dueAt: 0, addedSlots: [], capacities: [] }
const ENTRY_SELECTION = { awardId: "absent", studentIds: ["absent"] }
const CHILD_SELECTION = { students: [{ name: "Absent", number: 99 }], relation: "mother" }

async function seedClassContent(fixture) {
	const { classId, actors } = fixture
	const { scope } = await seedActorThread(fixture)
	const item = { classId, itemCollection: "notices", itemId: "absent" }
	return {
		threadScope: scope,
		call: await seedFinishedCall(scope, {
			callerId: actors.teacher.id,
			calleeId: actors.parent.id,
			durationSec: 1,
		}),
		form: await seedCorrespondence(classId),
		file: await seedAttachment(item, actors.teacher.id, FILE),
		inviteCode: await seedInviteCode(classId),
		transferCode: await seedTransferCode(classId),
	}
}

function withClassId(fields = {}) {
	return ({ classId }) => ({ classId, ...fields })
}

function buildRevisionRequest({ classId, form, student }) {
	const scope = { classId, correspondenceId: form.id, studentId: student.id }
	return { ...scope, revisionId: randomUUID(), ...buildSubmission(form, { values: ["Yes"] }) }
}

/** An archived class denies each of these to everyone. */
const CLASS_ROWS = [
	["addStudents", TEACHER, withClassId({ students: [{ id: "leo", name: "Leo", number: 3 }] })],
	["parseRosterFile", TEACHER, withClassId({ fileName: "roster.csv", contentBase64: btoa("3,Leo") })],
	["updateStudent", TEACHER, withClassId({ studentId: "absent", name: "Leo", number: 3 })],
	["archiveStudent", TEACHER, withClassId({ studentId: "absent" })],
	["restoreStudent", TEACHER, withClassId({ studentId: "absent" })],
	["purgeStudent", TEACHER, withClassId({ studentId: "absent" })],
	["renewInviteCode", TEACHER, withClassId({ previousCode: null })],
	["createTransferCode", TEACHER, withClassId()],
	["previewClass", CLASS_PARENTS, withClassId()],
	["joinClass", CLASS_PARENTS, ({ classId }) => ({ target: { classId }, ...CHILD_SELECTION })],
	["confirmParentLinks", TEACHER, withClassId({ linkIds: ["absent"] })],
	["blockParent", TEACHER, withClassId({ parentId: "absent" })],
	["unblockParent", TEACHER, withClassId({ parentId: "absent" })],
	["setNoticePinned", TEACHER, withClassId({ noticeId: "absent", isPinned: true })],
	["sendNoticeReminder", TEACHER, withClassId({ noticeId: "absent", reminderId: randomUUID() })],
	[
		"saveCorrespondence",
		TEACHER,
		({ classId, form }) => ({ classId, correspondenceId: "draft", content: form, isPublishing: false }),
	],
	["duplicateCorrespondence", TEACHER, withClassId({ correspondenceId: "absent", copyId: "copy" })],
	[
		"amendCorrespondence",
		TEACHER,
		withClassId({ correspondenceId: "absent", amendment: AMENDMENT, isReopening: false }),
	],
	["closeCorrespondence", TEACHER, withClassId({ correspondenceId: "absent" })],
	["deleteCorrespondence", TEACHER, withClassId({ correspondenceId: "absent" })],
	["remindUnansweredParents", TEACHER, withClassId({ correspondenceId: "absent", reminderId: "r1" })],
	["submitResponse", ["teacher", ...STUDENT_PARENTS], buildRevisionRequest],
	["withdrawResponse", ["teacher", ...STUDENT_PARENTS], buildRevisionRequest],
	[
		"awardPoints",
		TEACHER,
		withClassId({ ...ENTRY_SELECTION, amount: 1, reason: "Kindness", shared: false, awardedAt: 0 }),
	],
	["updatePointEntries", TEACHER, withClassId({ ...ENTRY_SELECTION, changes: { shared: true } })],
	["deletePointEntries", TEACHER, withClassId(ENTRY_SELECTION)],
	["revokeAward", TEACHER, withClassId({ awardId: "absent" })],
	["startCall", PARTICIPANTS, ({ threadScope, call }) => ({ ...threadScope, callId: call.id })],
	[
		"updateCall",
		PARTICIPANTS,
		({ threadScope }) => ({ ...threadScope, callId: "absent", action: { kind: "heartbeat" } }),
	],
	["removeMediaFile", TEACHER, ({ file }) => ({ fileId: file.fileId })],
	[
		"unlinkParent",
		["teacher", "parent"],
		({ classId, student, actors }) => ({ classId, studentId: student.id, parentId: actors.parent.id }),
	],
]

const LIFECYCLE_ROWS = [
	["createUserProfile", ACTIVE_USERS, () => ({ fallbackName: "" })],
	["redeemSignInCode", NOBODY, () => ({ code: "unknown", deviceSecret: randomUUID() })],
	[
		"createClass",
		TEACHER_ACCOUNTS,
		() => ({ classId: randomUUID(), details: CLASS_DETAILS, timeZone: "UTC" }),
	],
	["createClass", TEACHER, withClassId({ details: CLASS_DETAILS, timeZone: "UTC" })],
	["previewClass", PARENT_ACCOUNTS, ({ inviteCode }) => ({ code: inviteCode })],
	["joinClass", PARENT_ACCOUNTS, ({ inviteCode }) => ({ target: { code: inviteCode }, ...CHILD_SELECTION })],
	[
		"updateCall",
		PARTICIPANTS,
		({ threadScope, call }) => ({ ...threadScope, callId: call.id, action: { kind: "hangUp" } }),
	],
	["cancelTransferCode", TEACHER, withClassId()],
	["archiveClass", TEACHER, withClassId()],
	["restoreClass", TEACHER, withClassId()],
	// It deletes only the caller's account, and a retry is accepted.
	["requestAccountDeletion", [...ACTIVE_USERS, "deletedAccount"], () => ({})],
]

const TRANSFER_ROWS = [
	["previewTransfer", TEACHER_ACCOUNTS, ({ transferCode }) => ({ code: transferCode })],
	["acceptTransfer", TEACHER_ACCOUNTS, ({ classId, transferCode }) => ({ classId, code: transferCode })],
]

const EDUCATION_ROWS = [
	["serveAd", ACTIVE_USERS, () => OPEN_AD_REQUEST],
	["recordAdEvent", ACTIVE_USERS, () => ({ token: "absent", kind: "impression" })],
	["reportAd", ACTIVE_USERS, () => ({ token: "absent", reason: "misleading" })],
	["saveCampaign", OPERATOR, () => ({ ...buildCampaign(), campaignId: randomUUID(), isLaunching: false })],
	["setCampaignState", OPERATOR, () => ({ campaignId: "absent", state: "paused" })],
	["deleteCampaign", OPERATOR, () => ({ campaignId: "absent" })],
	["resolveAdReport", OPERATOR, () => ({ campaignId: "absent", creativeId: "c1", resolution: "dismiss" })],
	["saveArticle", OPERATOR, ({ article }) => ({ ...article, articleId: article.id })],
	["deleteArticle", OPERATOR, ({ article }) => ({ articleId: article.id })],
]

async function seedArchivedClassContent(fixture) {
	await markClassArchived(fixture.classId)
	return seedClassContent(fixture)
}

defineCallableTable("a class", seedClassContent, CLASS_ROWS)
defineCallableTable(
	"an archived class",
	seedArchivedClassContent,
	CLASS_ROWS.map(([name, , buildInput]) => [name, NOBODY, buildInput]),
)
defineCallableTable("the lifecycle of accounts and classes", seedClassContent, LIFECYCLE_ROWS)
defineCallableTable("a class transfer", seedClassContent, TRANSFER_ROWS)
defineCallableTable(
	"articles and advertising",
	async () => ({ article: await seedArticle({ status: "draft" }) }),
	EDUCATION_ROWS,
)

it("has a row for every exported callable", () => {
	const rows = [...CLASS_ROWS, ...LIFECYCLE_ROWS, ...TRANSFER_ROWS, ...EDUCATION_ROWS]

	expect(new Set(rows.map(([name]) => name))).toEqual(new Set(callables.keys()))
})
