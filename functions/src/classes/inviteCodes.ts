import type { DocumentReference, Transaction } from "firebase-admin/firestore"
import { randomInt } from "node:crypto"
import {
	classInviteSchema,
	INVITE_CODE_ALPHABET,
	INVITE_CODE_LENGTH,
	INVITE_CODE_LIFETIME_DAYS,
} from "../../../domain/classes/inviteCode"
import { DAY_MS } from "../../../domain/time"
import { firestore, getClassCollection } from "../admin"
import { parseOptionalDocument } from "../documents"

interface CodeRenewal {
	classId: string
	previousCode: string | null
	code: string
}

export function getInviteCodeRef(code: string): DocumentReference {
	return firestore.collection("inviteCodes").doc(code)
}

export function getClassInviteRef(classId: string): DocumentReference {
	return getClassCollection(classId, "settings").doc("invite")
}

export function generateCode(length = INVITE_CODE_LENGTH): string {
	const pickCharacter = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length))
	return Array.from({ length }, pickCharacter).join("")
}

/** Performs the reads of a renewal. The transaction locks the unused code, which makes it unique. */
export async function prepareCodeRenewal(
	transaction: Transaction,
	classId: string,
	createCode = generateCode,
): Promise<CodeRenewal> {
	const invite = await transaction.get(getClassInviteRef(classId))
	let code = createCode()
	while ((await transaction.get(getInviteCodeRef(code))).exists) code = createCode()
	return { classId, code, previousCode: parseOptionalDocument(classInviteSchema, invite)?.code ?? null }
}

export function writeCodeRenewal(
	transaction: Transaction,
	{ classId, previousCode, code }: CodeRenewal,
): void {
	const expiresAt = new Date(Date.now() + INVITE_CODE_LIFETIME_DAYS * DAY_MS)
	if (previousCode) transaction.delete(getInviteCodeRef(previousCode))
	transaction.create(getInviteCodeRef(code), { classId, expiresAt })
	transaction.set(getClassInviteRef(classId), { code, expiresAt })
}
