import { collection, doc, type CollectionReference, type DocumentReference } from "firebase/firestore"
import type { ServiceContext } from "./context"

export function getClassRef({ firestore }: ServiceContext, classId: string): DocumentReference {
	return doc(firestore, "classes", classId)
}

export function getClassCollection(
	context: ServiceContext,
	classId: string,
	name: string,
): CollectionReference {
	return collection(getClassRef(context, classId), name)
}

export function getClassDocument(
	context: ServiceContext,
	classId: string,
	collectionName: string,
	id: string,
): DocumentReference {
	return doc(getClassCollection(context, classId, collectionName), id)
}
