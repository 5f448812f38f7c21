import { zodResolver } from "@hookform/resolvers/zod"
import { useState, type ReactNode } from "react"
import { FormProvider, useController, useForm } from "react-hook-form"
import { isFormClosed, type Correspondence, type Course } from "../../../domain/correspondence/correspondence"
import {
	amendmentSchema,
	MAX_CAPACITY,
	type Amendment,
} from "../../../domain/correspondence/correspondenceInput"
import { findScheduleErrors } from "../../../domain/correspondence/publication"
import { getDefaultDueAt } from "../../../domain/correspondence/templates"
import { addValidation } from "../../../domain/correspondence/validationError"
import { useCloseScreen } from "../../../hooks/useCloseScreen"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useFormDraft } from "../../../hooks/useFormDraft"
import { useNow } from "../../../hooks/useNow"
import { useOperation } from "../../../hooks/useOperation"
import { amendCorrespondence } from "../../../services/correspondence/correspondenceOperations"
import { RestoredDraftBanner } from "../../RestoredDraftBanner"
import { Card, FormBody, GroupTitle, ListCard, ListRow, OnlineButton, Stepper, Text } from "../../ui"
import { ScheduleFields } from "./ScheduleFields"
import { SlotListEditor } from "./SlotListEditor"

const formSchema = addValidation(amendmentSchema, (values) => findScheduleErrors(values, Date.now()))

function CapacityRow({ course, index }: { course: Course; index: number }): ReactNode {
	const { field } = useController<Amendment, `capacities.${number}.capacity`>({
		name: `capacities.${index}.capacity`,
	})
	return (
		<ListRow
			title={course.name}
			subtitle={`${course.taken} taken`}
			trailing={
				<Stepper
					label={`seats in ${course.name}`}
					valueText={String(field.value)}
					canDecrease={field.value > course.capacity}
					canIncrease={field.value < MAX_CAPACITY}
					onStep={(direction) => field.onChange(field.value + direction)}
				/>
			}
		/>
	)
}

/** Changes the dates, slots and capacities of a published form, and reopens it if it is closed. */
export function AmendmentForm({ form }: { form: Correspondence }): ReactNode {
	const { classId, timeZone } = useCurrentClass()
	const closeScreen = useCloseScreen()
	const nowMs = useNow()
	const isReopening = isFormClosed(form, nowMs)
	const fields = useForm<Amendment>({
		resolver: zodResolver(formSchema),
		defaultValues: {
			opensAt: form.opensAt,
			dueAt: form.dueAt > nowMs ? form.dueAt : getDefaultDueAt(nowMs, timeZone),
			addedSlots: [],
			capacities: form.courses.map(({ id, capacity }) => ({ courseId: id, capacity })),
		},
	})
	// After another amendment, a draft would revert its dates or list its slots as removable.
	const [draftName] = useState(
		`amendment/${classId}/${form.id}/${form.opensAt}_${form.dueAt}_${form.slots.length}`,
	)
	const draft = useFormDraft(fields, draftName, amendmentSchema)
	const save = useOperation(amendCorrespondence, {
		isFailureInline: true,
		onSuccess() {
			draft.clearDraft()
			closeScreen(isReopening ? "Form reopened" : "Form updated")
		},
	})

	return (
		<FormBody
			failure={save.failure}
			footer={
				<OnlineButton
					label={isReopening ? "Reopen form" : "Save changes"}
					offlineAction="save"
					isLoading={save.isPending}
					onPress={fields.handleSubmit((amendment) =>
						save.run({ classId, correspondenceId: form.id, amendment, isReopening }),
					)}
				/>
			}
		>
			{draft.isRestored && <RestoredDraftBanner onDiscard={draft.discardDraft} />}
			<FormProvider {...fields}>
				<Card>
					<ScheduleFields type={form.type} />
				</Card>
				{form.type === "consultation" && <SlotListEditor name="addedSlots" publishedSlots={form.slots} />}
				{form.type === "afterschool" && (
					<>
						<GroupTitle title="Seats" />
						<ListCard>
							{form.courses.map((course, index) => (
								<CapacityRow key={course.id} course={course} index={index} />
							))}
						</ListCard>
					</>
				)}
			</FormProvider>
			<Text variant="caption" color="secondaryText" isCentered>
				Answers so far are kept. Families who haven't answered are notified.
			</Text>
		</FormBody>
	)
}
