import { TRANSFER_CODE_LENGTH, type ClassTransfer } from "../../../domain/lifecycle/classTransfer"
import { DAY_MS } from "../../../domain/time"
import { firestore } from "../../../functions/src/admin"
import { generateCode } from "../../../functions/src/classes/inviteCodes"
import { writeTransfer } from "../../../functions/src/lifecycle/transferCodes"

/** Gives the class a transfer code and returns the code. */
export async function seedTransferCode(
	classId: string,
	{
		code = generateCode(TRANSFER_CODE_LENGTH),
		expiresAt = Date.now() + 2 * DAY_MS,
	}: Partial<ClassTransfer> = {},
): Promise<string> {
	await firestore.runTransaction(async (transaction) =>
		writeTransfer(transaction, classId, { code, expiresAt }),
	)
	return code
}
