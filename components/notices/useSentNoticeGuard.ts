import { useEffect, useEffectEvent } from "react"
import type { NoticeContent } from "../../domain/notices/notice"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import { noticeDraftSubscription, noticeSubscription } from "../../services/notices/noticeSubscriptions"
import type { NoticeFormState } from "./useNoticeForm"

/**
 * A submission that timed out can be committed after the teacher has left. The restored form then holds the
 * ID of an existing notice, which the next one would overwrite. This resets it, and keeps text that differs.
 */
export function useSentNoticeGuard(
	{ form, isRestored, releaseLocalCopy }: NoticeFormState,
	isNewNotice: boolean,
): void {
	const { classId } = useCurrentClass()
	const isGuarded = !form.formState.isSubmitted && isNewNotice && isRestored
	const scope = isGuarded ? { classId, noticeId: form.getValues("noticeId") } : null
	const notice = useSubscription(noticeSubscription, scope).data
	const draft = useSubscription(noticeDraftSubscription, scope).data
	const sentContent = notice ?? draft

	const resetForm = useEffectEvent((sent: NoticeContent) => {
		const { title, body } = form.getValues()
		form.reset()
		releaseLocalCopy()
		if (title.trim() === sent.title && body.trim() === sent.body) return
		form.setValue("title", title)
		form.setValue("body", body)
	})

	useEffect(() => {
		if (sentContent) resetForm(sentContent)
	}, [sentContent])
}
