import { useRef, type ReactNode } from "react"
import { Controller } from "react-hook-form"
import type { Notice } from "../../domain/notices/notice"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { updateNotice } from "../../services/notices/noticeOperations"
import { Card, FormBody, OnlineButton, SwitchRow } from "../ui"
import { NoticeContentFields } from "./NoticeContentFields"
import { useNoticeForm } from "./useNoticeForm"

export function NoticeEditForm({ notice }: { notice: Notice }): ReactNode {
	const { id: noticeId, title, body, attachments } = notice
	const { classId } = useCurrentClass()
	const closeScreen = useCloseScreen()
	const noticeForm = useNoticeForm({ noticeId, title, body, attachments })
	// Fixed by the first attempt, so that a retried save writes the same version and notifies once.
	const nextVersionRef = useRef<number | null>(null)
	const update = useOperation(updateNotice, {
		isFailureInline: true,
		onSuccess() {
			noticeForm.releaseLocalCopy()
			closeScreen("Notice updated")
		},
	})

	function handleSave(): void {
		noticeForm.submitForm((content, { isNotifying }) => {
			nextVersionRef.current ??= notice.version + 1
			update.run({ classId, noticeId, content, nextVersion: isNotifying ? nextVersionRef.current : null })
		})
	}

	return (
		<FormBody
			failure={update.failure}
			footer={
				<OnlineButton
					label="Save changes"
					offlineAction="save your changes"
					isLoading={update.isPending}
					onPress={handleSave}
				/>
			}
		>
			<NoticeContentFields noticeForm={noticeForm} />
			<Card>
				<Controller
					control={noticeForm.form.control}
					name="isNotifying"
					render={({ field }) => (
						<SwitchRow
							label="Notify parents of this change"
							description={
								field.value ? "The notice becomes unread again." : "The read count stays as it is."
							}
							isOn={field.value}
							onChange={field.onChange}
						/>
					)}
				/>
			</Card>
		</FormBody>
	)
}
