import { FieldValue } from "firebase-admin/firestore"
import { createClassSchema } from "../../../domain/classes/classDetails"
import { AppError } from "../../../domain/failures"
import { getClassRef, getMembershipRef } from "../admin"
import { assertRole } from "../authorization"
import { defineCallable } from "../callable"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { prepareCodeRenewal, writeCodeRenewal } from "./inviteCodes"
import { getTeacherFields } from "./teacherFields"

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5]

export const createClass = defineCallable(
	createClassSchema,
	async ({ classId, details, timeZone }, user, origin) => {
		assertRole(user, "teacher")
		const classRef = getClassRef(classId)
		await runOrderedTransaction(origin, [classRef], async (transaction) => {
			const existingClass = await transaction.get(classRef)
			if (existingClass.exists) {
				if (existingClass.get("teacherId") !== user.id || existingClass.get("archived"))
					throw new AppError("permission-denied", `classId ${classId} is in use`)
				// A retry after a timeout may carry corrected details.
				transaction.update(classRef, details)
				return
			}
			writeCodeRenewal(transaction, await prepareCodeRenewal(transaction, classId))
			transaction.create(classRef, {
				...details,
				timeZone,
				...getTeacherFields(user),
				officeHoursStart: null,
				officeHoursEnd: null,
				officeDays: MONDAY_TO_FRIDAY,
				archived: false,
				createdAt: FieldValue.serverTimestamp(),
			})
			transaction.create(getMembershipRef(classId, user.id), {
				userId: user.id,
				classId,
				role: "teacher",
				studentIds: [],
				confirmedStudentIds: [],
				isClassArchived: false,
				joinedAt: FieldValue.serverTimestamp(),
			})
		})
	},
)
