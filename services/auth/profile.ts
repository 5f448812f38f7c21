import { doc, type DocumentReference } from "firebase/firestore"
import { userSchema } from "../../domain/auth/user"
import type { ServiceContext } from "../context"
import { defineDocumentSubscription } from "../subscriptions/firestoreSubscriptions"

export function getProfileRef({ firestore, userId }: ServiceContext): DocumentReference {
	return doc(firestore, "users", userId)
}

export const profileSubscription = defineDocumentSubscription("profile", userSchema, getProfileRef)
