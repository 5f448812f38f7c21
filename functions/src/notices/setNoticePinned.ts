import { AppError } from "../../../domain/failures"
import { MAX_PINNED_NOTICE_COUNT, noticeSchema, setNoticePinnedSchema } from "../../../domain/notices/notice"
import { getClassCollection } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { parseRequiredDocument } from "../documents"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { getNoticeRef } from "./references"

/** A callable, because rules cannot count the pinned notices. */
export const setNoticePinned = defineCallable(
	setNoticePinnedSchema,
	async ({ classId, noticeId, isPinned }, user, origin) => {
		await assertClassTeacher(user.id, classId)
		const noticeRef = getNoticeRef(classId, noticeId)
		await runOrderedTransaction(origin, [noticeRef], async (transaction) => {
			const notice = parseRequiredDocument(noticeSchema, await transaction.get(noticeRef))
			if (isPinned && !notice.isPinned) {
				const { size: pinnedCount } = await transaction.get(
					getClassCollection(classId, "notices").where("isPinned", "==", true).select(),
				)
				if (pinnedCount >= MAX_PINNED_NOTICE_COUNT)
					throw new AppError("too-many-pinned-notices", `class ${classId} has ${pinnedCount} pinned notices`)
			}
			transaction.update(noticeRef, { isPinned })
		})
	},
)
