import { getAuth } from "firebase-admin/auth"
import { randomUUID } from "node:crypto"
import { seedAdReport, seedCampaign } from "../../../dev/seed/builders/ads"
import { seedParentLink, seedStudent, seedUser } from "../../../dev/seed/builders/classes"
import { seedArticle } from "../../../dev/seed/builders/education"
import { seedTransferCode } from "../../../dev/seed/builders/transfers"
import { toAdContent } from "../../../domain/ads/serving"
import { getParentLinkId } from "../../../domain/roster/parentLink"
import { DAY_MS } from "../../../domain/time"
import { adminApp, firestore } from "../../../functions/src/admin"
import { consumeAdQuota } from "../../../functions/src/ads/adRateLimits"
import { createImpressionToken } from "../../../functions/src/ads/impressionTokens"
import { assignAppleToken, storeAppleToken } from "../../../functions/src/auth/appleTokens"
import { placeCall } from "../../../functions/src/calls/startCall"
import { getThreadId } from "../../../functions/src/chat/threads"
import { findClassCode } from "../../../functions/src/classes/findClassCode"
import { getInviteCodeRef } from "../../../functions/src/classes/inviteCodes"
import { buildAccount } from "../fixtures"
import { invokeCallable } from "../invokeCallable"
import { filterDocuments } from "./databaseScan"
import { createFilledClass, seedPhotoFile } from "./filledClass"

/** An account with a unique name, an Auth record, an Apple token, a profile photo file and rate limits. */
async function createFilledAccount(role) {
	const account = await seedUser(buildAccount(role, `Name ${randomUUID()}`))
	await getAuth(adminApp).createUser({ uid: account.id })
	const appleSubject = randomUUID()
	await storeAppleToken(appleSubject, "refresh-token")
	await assignAppleToken(account.id, { "apple.com": [appleSubject] })
	await seedPhotoFile(null, "users", account.id, account)
	await consumeAdQuota(account.id, ["requestCount"], Date.now() + DAY_MS)
	await findClassCode(account.id, getInviteCodeRef("ZZZ000"), Date.now())
	return account
}

export async function createFilledAccounts() {
	const [teacher, nextTeacher, parent, otherParent, classmateParent] = await Promise.all(
		["teacher", "teacher", "parent", "parent", "parent"].map(createFilledAccount),
	)
	return { teacher, nextTeacher, parent, otherParent, classmateParent }
}

/** Fills the collections that belong to no account or class. Each document has `id` in its path or data. */
async function seedServiceData(id) {
	const statistic = { date: "2026-01-05", impressionCount: 1, clickCount: 0, creativeCounts: {} }
	const campaign = await seedCampaign({ id, state: "draft" }, [statistic])
	const [creative] = campaign.creatives
	await seedAdReport(campaign, creative, { other: 1 })
	await createImpressionToken(
		{ ad: toAdContent(campaign, creative), timeZone: "UTC", isPreview: false },
		Date.now(),
	)
	await seedArticle({ id, status: "draft" })
	for (const name of ["signInAttempts", "signInCodes", "requestTimes"])
		await firestore
			.collection(name)
			.doc(id)
			.set({ expiresAt: new Date(Date.now() + DAY_MS) })
}

/**
 * Two classes of one teacher. In the first, `parent` has an archived second child and a ringing call.
 * In the second, `parent` is blocked.
 */
export async function fillDatabase() {
	const accounts = await createFilledAccounts()
	const { teacher, parent } = accounts
	const [firstClass, secondClass] = [await createFilledClass(accounts), await createFilledClass(accounts)]
	const { classId, student } = firstClass
	const serviceDataId = randomUUID()
	await seedServiceData(serviceDataId)

	const sibling = await seedStudent(classId, { name: "Yuna", number: 3 })
	await seedParentLink(classId, parent, sibling.id)
	await invokeCallable(teacher, "archiveStudent", { classId, studentId: sibling.id })
	await invokeCallable(teacher, "blockParent", { classId: secondClass.classId, parentId: parent.id })
	const threadId = getThreadId(teacher.id, getParentLinkId(parent.id, student.id))
	await placeCall({ classId, threadId, callId: randomUUID() }, parent.id, Date.now())

	const ids = [classId, secondClass.classId, serviceDataId, ...Object.values(accounts).map(({ id }) => id)]
	return { ...accounts, firstClass, secondClass, transferCode: await seedTransferCode(classId), ids }
}

/** The IDs of the files in `documents` for which `isMatch(file)` holds. */
export function listFileIds(documents, isMatch = () => true) {
	return documents
		.filter(({ collectionName, data }) => collectionName === "mediaFiles" && isMatch(data))
		.map(({ path }) => path.split("/")[1])
}

/** The IDs of a teacher's, parent's or student's threads, of those threads' files and of the profile photo. */
export function listPersonalIds(documents, personId) {
	const threadIds = filterDocuments(documents, [personId])
		.filter(({ collectionName }) => collectionName === "threads")
		.map(({ path }) => path.split("/").at(-1))
	return [...threadIds, ...listFileIds(documents, ({ itemId }) => [personId, ...threadIds].includes(itemId))]
}

/** The documents that name one of a fixture's `ids`, and the chunks of their files. */
export function selectFixtureDocuments(database, ids) {
	return filterDocuments(database, [...ids, ...listFileIds(filterDocuments(database, ids))])
}
