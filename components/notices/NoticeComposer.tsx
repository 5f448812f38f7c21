import { pick } from "es-toolkit/object/pick"
import { useState, type ReactNode } from "react"
import { useWatch } from "react-hook-form"
import type { NoticeDraft } from "../../domain/notices/noticeDraft"
import { toInstant, toLocalDateTime } from "../../domain/time"
import { formatDateTime } from "../../helpers/formatDate"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { submitNotice, type NoticeSubmission } from "../../services/notices/noticeOperations"
import { Button, FormBody, OnlineButton, Screen } from "../ui"
import { DeleteDraftButton } from "./DeleteDraftButton"
import { NoticeContentFields } from "./NoticeContentFields"
import { NoticeScheduleField } from "./NoticeScheduleField"
import { OtherClassesField } from "./OtherClassesField"
import { useNoticeForm, type NoticeFormValues } from "./useNoticeForm"

function toFormValues(draft: NoticeDraft, timeZone: string): Partial<NoticeFormValues> {
	return {
		...pick(draft, ["title", "body", "attachments", "otherClassIds"]),
		noticeId: draft.id,
		scheduledTime: draft.scheduledAt === null ? null : toLocalDateTime(draft.scheduledAt, timeZone),
	}
}

function getSuccessMessage({ publishAt, otherClassIds }: NoticeSubmission, timeZone: string): string {
	if (publishAt === null) return "Draft saved. It won't be sent until you publish it."
	if (publishAt !== "now") return `Scheduled: ${formatDateTime(publishAt.getTime(), timeZone, Date.now())}`
	return otherClassIds.length === 0 ? "Notice published" : `Publishing to ${otherClassIds.length + 1} classes`
}

/** The screen for an unpublished notice: a saved `draft`, or a new notice when it is null. */
export function NoticeComposer({ draft }: { draft: NoticeDraft | null }): ReactNode {
	const { classId, className, timeZone } = useCurrentClass()
	const closeScreen = useCloseScreen()
	const noticeForm = useNoticeForm(draft && toFormValues(draft, timeZone))
	const { form, submitForm, releaseLocalCopy } = noticeForm
	const isScheduled = useWatch({ control: form.control, name: "scheduledTime" }) !== null
	const [lastAction, setLastAction] = useState<"save" | "publish">()
	const submission = useOperation(submitNotice, {
		isFailureInline: true,
		onSuccess: (_output, input) => finishEditing(getSuccessMessage(input, timeZone)),
	})

	function finishEditing(message: string): void {
		releaseLocalCopy()
		closeScreen(message)
	}

	function handleSaveDraft(): void {
		setLastAction("save")
		submitForm((content, { noticeId, otherClassIds }) =>
			submission.run({ classId, noticeId, content, otherClassIds, publishAt: null }),
		)
	}

	function handlePublish(): void {
		setLastAction("publish")
		submitForm((content, { noticeId, otherClassIds, scheduledTime }) => {
			const publishAt = scheduledTime === null ? "now" : new Date(toInstant(scheduledTime, timeZone))
			if (publishAt !== "now" && publishAt.getTime() <= Date.now()) {
				form.setError("scheduledTime", { message: "Choose a time in the future" }, { shouldFocus: true })
			} else {
				submission.run({ classId, noticeId, content, otherClassIds, publishAt })
			}
		})
	}

	return (
		<Screen
			title={draft ? "Draft notice" : "New notice"}
			subtitle={className}
			action={
				<Button
					label="Save draft"
					variant="text"
					isCompact
					isLoading={submission.isPending && lastAction === "save"}
					onPress={handleSaveDraft}
				/>
			}
		>
			<FormBody
				failure={submission.failure}
				footer={
					<OnlineButton
						label={isScheduled ? "Schedule" : "Publish"}
						offlineAction="publish"
						isLoading={submission.isPending && lastAction === "publish"}
						onPress={handlePublish}
					/>
				}
			>
				<NoticeContentFields noticeForm={noticeForm} />
				<NoticeScheduleField control={form.control} />
				<OtherClassesField control={form.control} />
				{draft && <DeleteDraftButton noticeId={draft.id} onDeleted={() => finishEditing("Draft deleted")} />}
			</FormBody>
		</Screen>
	)
}
