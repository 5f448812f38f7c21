import { randomUUID } from "node:crypto"
import { seedThread } from "../../dev/seed/builders/chat"
import { callLogSchema, getCallDocumentPath, getCallScope } from "../../domain/calls/callLog"
import { getThreadLinkPath, threadSchema } from "../../domain/chat/thread"
import { toWallClock } from "../../domain/time"
import { firestore } from "../../functions/src/admin"
import { getThreadRef } from "../../functions/src/chat/threads"
import { findDocument } from "../../functions/src/documents"
import { createLinkedParent, createTestClass, readAll } from "./fixtures"
import { invokeCallable } from "./invokeCallable"

/** Class fields whose only office day is three days from now. */
export function buildClosedOfficeHours() {
	const officeDay = (toWallClock(Date.now(), "Asia/Seoul").day() + 3) % 7
	return { officeHoursStart: "08:30", officeHoursEnd: "17:00", officeDays: [officeDay] }
}

/** `createTestClass`, with the `scope` and `path` of the thread between Ms. Park and Sora Kim. */
export async function createTestThread(classFields) {
	const fixture = await createTestClass(classFields)
	const { classId, teacher, parent, student } = fixture
	const scope = await seedThread(classId, {
		teacherId: teacher.id,
		parentId: parent.id,
		studentId: student.id,
	})
	return { ...fixture, scope, path: getThreadLinkPath(scope) }
}

/** Links Minjun's father. */
export async function createFatherThread({ classId, teacher, student }, name = "Daeho Kim") {
	const father = await createLinkedParent(classId, student.id, { name, relation: "father" })
	const fatherScope = await seedThread(classId, {
		teacherId: teacher.id,
		parentId: father.id,
		studentId: student.id,
	})
	return { father, fatherScope }
}

export function readThread(scope) {
	return findDocument(threadSchema, getThreadRef(scope))
}

export async function readMessageTexts(scope) {
	const messages = await readAll(getThreadRef(scope).collection("messages").orderBy("sentAt"))
	return messages.map((message) => message.text)
}

export function readCall(call) {
	return findDocument(callLogSchema, firestore.doc(getCallDocumentPath(getCallScope(call))))
}

export function readCalls(scope) {
	return readAll(getThreadRef(scope).collection("callLogs").orderBy("startedAt"))
}

export async function startCallAs(account, scope, callId = randomUUID()) {
	return (await invokeCallable(account, "startCall", { ...scope, callId })).call
}

export async function updateCallAs(account, call, action) {
	return (await invokeCallable(account, "updateCall", { ...getCallScope(call), action })).call
}

export function answerCallAs(account, call) {
	return updateCallAs(account, call, { kind: "answer", answerId: randomUUID() })
}

export async function createConnectedCall({ teacher, parent, scope }) {
	return answerCallAs(parent, await startCallAs(teacher, scope))
}

/** Moves a call's deadline into the past. */
export function backdateCallExpiry(call) {
	return firestore
		.doc(getCallDocumentPath(getCallScope(call)))
		.update({ expiresAt: new Date(Date.now() - 1) })
}
