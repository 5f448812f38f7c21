import { AppError } from "../../../domain/failures"
import { findClassCode } from "./findClassCode"
import { getInviteCodeRef } from "./inviteCodes"

/** The ID of the class that `code` opens. */
export async function resolveInviteCode(userId: string, code: string, nowMs: number): Promise<string> {
	const invite = await findClassCode(userId, getInviteCodeRef(code), nowMs)
	if (!invite) throw new AppError("invite-code-not-found", `code ${code} does not exist`)
	if (invite.expiresAt <= nowMs)
		throw new AppError("invite-code-expired", `code ${code} expired at ${invite.expiresAt}`)
	return invite.classId
}
