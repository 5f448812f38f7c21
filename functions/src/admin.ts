import { invariant } from "es-toolkit"
import { initializeApp } from "firebase-admin/app"
import {
	initializeFirestore,
	type CollectionReference,
	type DocumentReference,
} from "firebase-admin/firestore"

export const adminApp = initializeApp()

// Stated explicitly because the client otherwise switches to REST wherever a `window` global exists.
export const firestore = initializeFirestore(adminApp, { preferRest: false })

export function getUserRef(userId: string): DocumentReference {
	return firestore.collection("users").doc(userId)
}

export function getClassRef(classId: string): DocumentReference {
	return firestore.collection("classes").doc(classId)
}

export function getClassCollection(classId: string, name: string): CollectionReference {
	return getClassRef(classId).collection(name)
}

export function getMembershipRef(classId: string, userId: string): DocumentReference {
	return getClassCollection(classId, "memberships").doc(userId)
}

/** The class ID of a document in one of a class's own collections. */
export function getOwningClassId({ parent, path }: DocumentReference): string {
	invariant(parent.parent, `document ${path} is not in a class`)
	return parent.parent.id
}
