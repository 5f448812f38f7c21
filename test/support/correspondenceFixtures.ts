import { randomUUID } from "node:crypto"
import { seedStudent } from "../../dev/seed/builders/classes"
import { buildSubmission, seedCorrespondence } from "../../dev/seed/builders/correspondence"
import { buildCourse } from "../../domain/correspondence/templates"
import { getClassCollection } from "../../functions/src/admin"
import { getCorrespondenceRef, getResponseRef } from "../../functions/src/correspondence/references"
import { handleSubmitResponse } from "../../functions/src/correspondence/submitResponse"
import { createLinkedParent, createTestClass, readAll } from "./fixtures"

/** Tue, Jan 20, 2099, at 3:00, 3:15 and 3:30 PM in the test class's time zone. */
export const SLOTS = [0, 15, 30].map((minute, index) => ({
	id: `slot-${index + 1}`,
	startAt: Date.UTC(2099, 0, 20, 6, minute),
	durationMin: 15,
	isBooked: false,
}))

export const CONSULTATION = {
	type: "consultation",
	title: "Spring consultations",
	questions: [],
	slots: SLOTS,
}

export const AFTERSCHOOL = {
	type: "afterschool",
	title: "Term 2 clubs",
	questions: [],
	courses: [
		buildCourse("robotics", "Robotics", "Mondays, 3 PM", 1),
		buildCourse("art", "Art", "Fridays, 3 PM", 5),
	],
}

/** The origin of an unordered request from `account`. */
export function buildRequestOrigin(account) {
	return { userId: account.id, requestedAt: null }
}

/** The test class with one form. `family` and `otherFamily` each hold a student's ID and a confirmed parent. */
export async function createFormFixture(overrides = {}) {
	const { classId, teacher, student, parent } = await createTestClass()
	const classmate = await seedStudent(classId, { name: "Ben", number: 2 })
	const classmateParent = await createLinkedParent(classId, classmate.id, {
		name: "Tom Hale",
		relation: "father",
	})
	const form = await seedCorrespondence(classId, overrides)
	const scope = { classId, correspondenceId: form.id }

	function buildRequest(studentId, fields) {
		return { ...scope, studentId, revisionId: randomUUID(), ...buildSubmission(form, fields) }
	}

	return {
		classId,
		teacher,
		form,
		scope,
		path: `/classes/${classId}/correspondence/${form.id}`,
		family: { studentId: student.id, parent },
		otherFamily: { studentId: classmate.id, parent: classmateParent },
		buildRequest,
		submit: ({ studentId, parent }, fields) =>
			handleSubmitResponse(buildRequest(studentId, fields), buildRequestOrigin(parent)),
		recordPaper: ({ studentId }, fields) =>
			handleSubmitResponse(buildRequest(studentId, fields), buildRequestOrigin(teacher)),
		/** Links Minjun's father. */
		async addSecondParent(status = "confirmed") {
			const link = { name: "Daeho Kim", relation: "father", status }
			return { studentId: student.id, parent: await createLinkedParent(classId, student.id, link) }
		},
		readForm: async () => (await getCorrespondenceRef(scope).get()).data(),
		readResponse: async ({ studentId }) => (await getResponseRef({ ...scope, studentId }).get()).data(),
		readRevisions: () => readAll(getClassCollection(classId, "responseRevisions").orderBy("createdAt")),
		async readStatus({ studentId }) {
			return (await getClassCollection(classId, "submissionStatuses").doc(studentId).get()).data()
				?.statuses?.[form.id]
		},
		async readBookedSlotIds() {
			const { slots } = (await getCorrespondenceRef(scope).get()).data()
			return slots.filter((slot) => slot.isBooked).map((slot) => slot.id)
		},
	}
}
