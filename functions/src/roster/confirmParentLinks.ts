import { confirmParentLinksSchema } from "../../../domain/roster/linkChanges"
import { parentLinkSchema, type ParentLink } from "../../../domain/roster/parentLink"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { confirmParentResponses } from "../correspondence/lifecycle"
import { parseExistingDocuments } from "../documents"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { applyLinkChanges, getLinkRef } from "./parentLinks"

/** Takes explicit IDs, so that a link made after the teacher reviewed the list stays unconfirmed. */
export const confirmParentLinks = defineCallable(
	confirmParentLinksSchema,
	async ({ classId, linkIds }, user, origin) => {
		await assertClassTeacher(user.id, classId)
		const linkRefs = linkIds.map((linkId) => getLinkRef(classId, linkId))
		const confirmedLinks = await runOrderedTransaction(origin, linkRefs, async (transaction) => {
			const snapshots = await transaction.getAll(...linkRefs)
			const links = parseExistingDocuments(parentLinkSchema, snapshots)
			const savedLinks = links.map((link): ParentLink => ({ ...link, status: "confirmed" }))
			await applyLinkChanges(transaction, classId, { savedLinks })
			return savedLinks
		})
		await Promise.all(
			confirmedLinks.map(({ parentId, studentId }) =>
				confirmParentResponses({ classId, parentId, studentId }),
			),
		)
	},
)
