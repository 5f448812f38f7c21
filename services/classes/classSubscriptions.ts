import { collectionGroup, query, where } from "firebase/firestore"
import { classInviteSchema } from "../../domain/classes/inviteCode"
import { membershipSchema } from "../../domain/classes/membership"
import { schoolClassSchema } from "../../domain/classes/schoolClass"
import type { ClassScope } from "../../domain/schemas"
import { getClassDocument, getClassRef } from "../references"
import { defineDocumentSubscription, defineListSubscription } from "../subscriptions/firestoreSubscriptions"

export const membershipsSubscription = defineListSubscription(
	"memberships",
	membershipSchema,
	({ firestore, userId }) => query(collectionGroup(firestore, "memberships"), where("userId", "==", userId)),
)

export const classSubscription = defineDocumentSubscription(
	"class",
	schoolClassSchema,
	(context, { classId }: ClassScope) => getClassRef(context, classId),
)

/** For the teacher. */
export const classInviteSubscription = defineDocumentSubscription(
	"classInvite",
	classInviteSchema,
	(context, { classId }: ClassScope) => getClassDocument(context, classId, "settings", "invite"),
)
