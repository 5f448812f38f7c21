import { uniq } from "es-toolkit"
import {
	FieldValue,
	type DocumentData,
	type DocumentReference,
	type Transaction,
} from "firebase-admin/firestore"
import type { User } from "../../../domain/auth/user"
import { membershipSchema } from "../../../domain/classes/membership"
import { parseDocument, parseDocuments } from "../../../domain/documents"
import { computeStudentAccess, type LinkChanges } from "../../../domain/roster/linkChanges"
import { parentLinkSchema, type ParentLink } from "../../../domain/roster/parentLink"
import { getClassCollection, getMembershipRef } from "../admin"

type LinkField = "studentId" | "parentId"

export function getLinkRef(classId: string, linkId: string): DocumentReference {
	return getClassCollection(classId, "parentLinks").doc(linkId)
}

/** An archived student's links are kept outside parentLinks, where they grant nothing. */
export function getArchivedLinkRef(classId: string, linkId: string): DocumentReference {
	return getClassCollection(classId, "archivedParentLinks").doc(linkId)
}

export function getBlockedAccountRef(classId: string, parentId: string): DocumentReference {
	return getClassCollection(classId, "blockedAccounts").doc(parentId)
}

export async function readLinks(
	transaction: Transaction,
	classId: string,
	field: LinkField,
	id: string,
): Promise<ParentLink[]> {
	const query = getClassCollection(classId, "parentLinks").where(field, "==", id)
	return parseDocuments(parentLinkSchema, await transaction.get(query))
}

/** displayName is empty until the user enters one; the profile trigger then replaces this copy. */
export function getParentFields(
	parent: User,
): Pick<ParentLink, "parentId" | "parentName" | "parentPhotoFileId"> {
	return {
		parentId: parent.id,
		parentName: parent.displayName || "Parent",
		parentPhotoFileId: parent.photoFileId,
	}
}

export function toLinkDocument({ id, createdAt, ...fields }: ParentLink): DocumentData {
	return { ...fields, createdAt: new Date(createdAt) }
}

/**
 * Writes the links and their parents' memberships; a parent's last link takes the membership with it.
 * It reads and then writes, so call it after the transaction's other reads and before its other writes.
 */
export async function applyLinkChanges(
	transaction: Transaction,
	classId: string,
	changes: LinkChanges,
): Promise<void> {
	const { savedLinks = [], removedLinks = [] } = changes
	const parentIds = uniq([...savedLinks, ...removedLinks].map((link) => link.parentId))
	const snapshots = await Promise.all(
		parentIds.map((parentId) => transaction.get(getMembershipRef(classId, parentId))),
	)

	for (const link of savedLinks) transaction.set(getLinkRef(classId, link.id), toLinkDocument(link))
	for (const link of removedLinks) transaction.delete(getLinkRef(classId, link.id))
	for (const snapshot of snapshots) {
		const membership = snapshot.exists ? parseDocument(membershipSchema, snapshot) : undefined
		const access = computeStudentAccess(snapshot.id, membership, changes)
		if (access.studentIds.length === 0) {
			transaction.delete(snapshot.ref)
		} else if (membership) {
			transaction.update(snapshot.ref, access)
		} else {
			transaction.create(snapshot.ref, {
				...access,
				userId: snapshot.id,
				classId,
				role: "parent",
				isClassArchived: false,
				joinedAt: FieldValue.serverTimestamp(),
			})
		}
	}
}
