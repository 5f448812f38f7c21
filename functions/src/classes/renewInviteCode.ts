import { renewInviteCodeSchema } from "../../../domain/classes/inviteCode"
import { firestore } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { prepareCodeRenewal, writeCodeRenewal } from "./inviteCodes"

export const renewInviteCode = defineCallable(
	renewInviteCodeSchema,
	async ({ classId, previousCode }, user) => {
		await assertClassTeacher(user.id, classId)
		await firestore.runTransaction(async (transaction) => {
			const renewal = await prepareCodeRenewal(transaction, classId)
			if (renewal.previousCode === previousCode) writeCodeRenewal(transaction, renewal)
		})
	},
)
