import { documentId, query, where } from "firebase/firestore"
import { blockedAccountSchema } from "../../domain/roster/linkChanges"
import { parentLinkSchema } from "../../domain/roster/parentLink"
import { studentSchema } from "../../domain/roster/student"
import type { ClassScope } from "../../domain/schemas"
import { getClassCollection } from "../references"
import { defineListSubscription } from "../subscriptions/firestoreSubscriptions"

/** For the teacher. */
export const activeStudentsSubscription = defineListSubscription(
	"activeStudents",
	studentSchema,
	(context, { classId }: ClassScope) =>
		query(getClassCollection(context, classId, "students"), where("archived", "==", false)),
)

/** For a parent; `studentIds` comes from the membership and must not be empty. */
export const linkedStudentsSubscription = defineListSubscription(
	"linkedStudents",
	studentSchema,
	(context, { classId, studentIds }: ClassScope & { studentIds: string[] }) =>
		query(getClassCollection(context, classId, "students"), where(documentId(), "in", studentIds)),
)

/** For the teacher. */
export const parentLinksSubscription = defineListSubscription(
	"parentLinks",
	parentLinkSchema,
	(context, { classId }: ClassScope) => getClassCollection(context, classId, "parentLinks"),
)

/** For a parent. */
export const ownParentLinksSubscription = defineListSubscription(
	"ownParentLinks",
	parentLinkSchema,
	(context, { classId }: ClassScope) =>
		query(getClassCollection(context, classId, "parentLinks"), where("parentId", "==", context.userId)),
)

/** For the teacher. */
export const unconfirmedLinksSubscription = defineListSubscription(
	"unconfirmedLinks",
	parentLinkSchema,
	(context, { classId }: ClassScope) =>
		query(getClassCollection(context, classId, "parentLinks"), where("status", "==", "unconfirmed")),
)

/** For the teacher. */
export const archivedStudentsSubscription = defineListSubscription(
	"archivedStudents",
	studentSchema,
	(context, { classId }: ClassScope) =>
		query(getClassCollection(context, classId, "students"), where("archived", "==", true)),
)

/** For the teacher. */
export const blockedAccountsSubscription = defineListSubscription(
	"blockedAccounts",
	blockedAccountSchema,
	(context, { classId }: ClassScope) => getClassCollection(context, classId, "blockedAccounts"),
)
