import { updateDoc } from "firebase/firestore"
import { createClassSchema, type ClassDetails } from "../../domain/classes/classDetails"
import { renewInviteCodeSchema } from "../../domain/classes/inviteCode"
import { classPreviewSchema, joinClassSchema, joinTargetSchema } from "../../domain/classes/joinClass"
import type { ClassScope } from "../../domain/schemas"
import { defineCommand, defineOrderedCommand, defineRequest } from "../callables"
import type { ServiceContext } from "../context"
import { getClassRef } from "../references"

export const createClass = defineOrderedCommand("createClass", createClassSchema)
export const renewInviteCode = defineCommand("renewInviteCode", renewInviteCodeSchema)
export const previewClass = defineRequest("previewClass", joinTargetSchema, classPreviewSchema)
export const joinClass = defineOrderedCommand("joinClass", joinClassSchema)

export function updateClassDetails(
	context: ServiceContext,
	{ classId, details }: ClassScope & { details: ClassDetails },
): Promise<void> {
	return updateDoc(getClassRef(context, classId), details)
}
