import { zodResolver } from "@hookform/resolvers/zod"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { useState, type ReactNode } from "react"
import { useForm, useWatch } from "react-hook-form"
import { getPendingOpensAt, type Correspondence } from "../../../domain/correspondence/correspondence"
import {
	buildBlankSubmission,
	responseContentSchema,
	submissionSchema,
	type ResponseContent,
	type Submission,
} from "../../../domain/correspondence/response"
import { findSubmissionErrors } from "../../../domain/correspondence/submissionValidation"
import { addValidation } from "../../../domain/correspondence/validationError"
import { toWallClock } from "../../../domain/time"
import { formatDayAndTime } from "../../../helpers/correspondence/formatCorrespondence"
import { logError } from "../../../helpers/logError"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useFormDraft } from "../../../hooks/useFormDraft"
import { useNow } from "../../../hooks/useNow"
import { useOperation } from "../../../hooks/useOperation"
import { useSheets } from "../../../hooks/useSheets"
import { createId } from "../../../lib/createId"
import { submitResponse } from "../../../services/correspondence/correspondenceOperations"
import { Banner, Button, FormBody, OnlineButton } from "../../ui"
import { ResponseFields } from "./ResponseFields"

const OPENING_CHECK_INTERVAL_MS = 1000

/** Submit stays enabled before the opening time, because the server's clock decides and not the device's. */
function OpeningBanner({ form }: { form: Correspondence }): ReactNode {
	const { timeZone } = useCurrentClass()
	const nowMs = useNow(OPENING_CHECK_INTERVAL_MS)
	const opensAt = getPendingOpensAt(form, nowMs)
	if (opensAt === null) return null
	return (
		<Banner
			tone="blue"
			icon="time"
			title={`Opens ${formatDayAndTime(opensAt, timeZone, nowMs)}`}
			message="Fill it in now, and submit once it opens."
		/>
	)
}

interface ResponseFormProps {
	form: Correspondence
	studentId: string
	/** The answer being changed, if this user may read it. */
	previous: ResponseContent | null
	/** Whether the student has an answer that this user cannot read. */
	isReplacing?: boolean
	/** Null when the teacher records a paper answer. */
	signerName: string | null
	onSubmitted: () => void
	onCancel?: () => void
	/** Shown above the fields. */
	children: ReactNode
	/** Shown below the fields. */
	trailing?: ReactNode
}

export function ResponseForm({
	form,
	studentId,
	previous,
	isReplacing = false,
	signerName,
	onSubmitted,
	onCancel,
	children,
	trailing,
}: ResponseFormProps): ReactNode {
	const { classId, timeZone } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const isPaper = signerName === null
	const fields = useForm<Submission>({
		resolver: zodResolver(
			addValidation(submissionSchema, (values) => findSubmissionErrors(form, values, isPaper)),
		),
		defaultValues: previous
			? { ...responseContentSchema.parse(previous), signature: null }
			: buildBlankSubmission(form),
	})
	const draft = useFormDraft(fields, `response/${classId}/${form.id}/${studentId}`, submissionSchema)
	const [lastRequest, setLastRequest] = useState<{ revisionId: string; submission: Submission }>()
	const submit = useOperation(submitResponse, {
		isFailureInline: true,
		onSuccess() {
			draft.clearDraft()
			notificationAsync(NotificationFeedbackType.Success).catch(logError)
			onSubmitted()
		},
	})

	function handleSubmit(submission: Submission): void {
		// A retry keeps its ID. Edited answers need a new one, or a request that timed out would mask them.
		const request =
			lastRequest && isEqual(lastRequest.submission, submission)
				? lastRequest
				: { revisionId: createId(), submission }
		setLastRequest(request)
		submit.run({
			...submission,
			classId,
			correspondenceId: form.id,
			studentId,
			revisionId: request.revisionId,
		})
	}

	function discardChanges(): void {
		draft.clearDraft()
		onCancel?.()
	}

	function handleCancel(): void {
		if (isEqual(fields.getValues(), fields.formState.defaultValues)) return discardChanges()
		showConfirmation({
			title: "Discard your changes?",
			message: "What you entered here hasn't been sent. Your current answer stays.",
			confirmLabel: "Discard changes",
			cancelLabel: "Keep editing",
			isDestructive: true,
			onConfirm: discardChanges,
		})
	}

	const [slotId, courseIds] = useWatch({ control: fields.control, name: ["slotId", "courseIds"] })
	const isBookingSent =
		lastRequest?.submission.slotId === slotId && isEqual(lastRequest.submission.courseIds, courseIds)
	// The listener can deliver this user's own booking before the reply does.
	const heldSlotId = isBookingSent && !submit.failure ? slotId : (previous?.slotId ?? null)
	const slot = form.slots.find(({ id }) => id === slotId)
	const isSlotLost = slot?.isBooked && slot.id !== heldSlotId
	const submitFailure = isBookingSent ? submit.failure : null
	const parentAction = isReplacing ? "Replace answer" : "Submit"
	const action = isPaper ? "Record answer" : parentAction

	return (
		<FormBody
			failure={isSlotLost ? { reason: "slot-taken" } : submitFailure}
			footer={
				<>
					{form.opensAt !== null && <OpeningBanner form={form} />}
					<OnlineButton
						label={
							slot && !isSlotLost
								? `${action} · ${toWallClock(slot.startAt, timeZone).format("ddd h:mm A")}`
								: action
						}
						offlineAction="submit"
						isLoading={submit.isPending}
						onPress={fields.handleSubmit(handleSubmit)}
					/>
					{onCancel && (
						<Button label="Keep my current answer" variant="text" isCompact onPress={handleCancel} />
					)}
				</>
			}
		>
			{children}
			<ResponseFields
				control={fields.control}
				form={form}
				heldSlotId={heldSlotId}
				heldCourseIds={isReplacing ? null : (previous?.courseIds ?? [])}
				signerName={signerName}
			/>
			{trailing}
		</FormBody>
	)
}
