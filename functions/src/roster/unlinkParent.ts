import { FieldValue } from "firebase-admin/firestore"
import { parseDocuments } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { isLinkUnconfirmed, parentScopeSchema, unlinkParentSchema } from "../../../domain/roster/linkChanges"
import { getParentLinkId, parentLinkSchema, type ParentLink } from "../../../domain/roster/parentLink"
import { firestore, getClassCollection } from "../admin"
import { assertClassMember, assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { prepareCodeRenewal, writeCodeRenewal } from "../classes/inviteCodes"
import { voidParentResponses } from "../correspondence/lifecycle"
import { findDocument } from "../documents"
import {
	applyOrderedUpdate,
	checkRequestOrder,
	runOrderedTransaction,
	type RequestOrigin,
} from "../requestOrder/requestOrder"
import { applyLinkChanges, getBlockedAccountRef, getLinkRef, readLinks } from "./parentLinks"

/**
 * Runs before links are removed, so that a failure leaves them in place for a retry, and again
 * afterwards, for a response that was submitted in between.
 */
async function voidResponses(links: ParentLink[], cause: "wrong-child" | "blocked"): Promise<void> {
	for (const link of links) {
		const { classId, parentId, studentId } = link
		const isIncludingClosedForms = cause === "wrong-child" || isLinkUnconfirmed(link)
		await voidParentResponses({ classId, parentId, studentId, isIncludingClosedForms })
	}
}

/** Removes a link to the wrong child, for the teacher or for that parent. */
export const unlinkParent = defineCallable(
	unlinkParentSchema,
	async ({ classId, parentId, studentId }, user, origin) => {
		const isOwnLink = parentId === user.id
		if (!isOwnLink) await assertClassTeacher(user.id, classId)
		const linkRef = getLinkRef(classId, getParentLinkId(parentId, studentId))
		const link = await findDocument(parentLinkSchema, linkRef)
		if (!link) return
		// Checked only now, because a parent who retries the removal of a last link is no longer a member.
		if (isOwnLink) await assertClassMember(user.id, classId)

		await checkRequestOrder(origin, linkRef)
		await voidResponses([link], "wrong-child")
		await runOrderedTransaction(origin, [linkRef], (transaction) =>
			applyLinkChanges(transaction, classId, { removedLinks: [link] }),
		)
		await voidResponses([link], "wrong-child")
	},
)

/** Removes all of the parent's links, records the block and renews the code. Resolves with the links. */
function commitBlock(classId: string, parentId: string, origin: RequestOrigin): Promise<ParentLink[]> {
	const blockRef = getBlockedAccountRef(classId, parentId)
	return firestore.runTransaction(async (transaction) => {
		if ((await transaction.get(blockRef)).exists) return []
		const removedLinks = await readLinks(transaction, classId, "parentId", parentId)
		const parentName = removedLinks[0]?.parentName
		if (parentName === undefined)
			throw new AppError("not-found", `parent ${parentId} has no link in class ${classId}`)
		const archivedLinks = await transaction.get(
			getClassCollection(classId, "archivedParentLinks").where("parentId", "==", parentId),
		)
		const renewal = await prepareCodeRenewal(transaction, classId)

		const linkRefs = removedLinks.map((link) => getLinkRef(classId, link.id))
		await applyOrderedUpdate(transaction, origin, linkRefs, () =>
			applyLinkChanges(transaction, classId, { removedLinks }),
		)
		for (const archivedLink of archivedLinks.docs) transaction.delete(archivedLink.ref)
		transaction.create(blockRef, { parentId, parentName, blockedAt: FieldValue.serverTimestamp() })
		writeCodeRenewal(transaction, renewal)
		return removedLinks
	})
}

export const blockParent = defineCallable(parentScopeSchema, async ({ classId, parentId }, user, origin) => {
	await assertClassTeacher(user.id, classId)
	const [links, archivedLinks] = await Promise.all([
		getClassCollection(classId, "parentLinks").where("parentId", "==", parentId).get(),
		getClassCollection(classId, "archivedParentLinks").where("parentId", "==", parentId).get(),
	])
	for (const { ref } of links.docs) await checkRequestOrder(origin, ref)
	await voidResponses(parseDocuments(parentLinkSchema, links), "blocked")
	await voidResponses(parseDocuments(parentLinkSchema, archivedLinks), "blocked")
	const removedLinks = await commitBlock(classId, parentId, origin)
	await voidResponses(removedLinks, "blocked")
})

export const unblockParent = defineCallable(parentScopeSchema, async ({ classId, parentId }, user) => {
	await assertClassTeacher(user.id, classId)
	await getBlockedAccountRef(classId, parentId).delete()
})
