import type { ReactNode } from "react"
import { Controller, useFormContext } from "react-hook-form"
import type { CorrespondenceType } from "../../../domain/correspondence/correspondence"
import type { AttachmentUploads } from "../../../hooks/useAttachmentUploads"
import { AttachmentField } from "../../media/AttachmentField"
import { Card, Divider, Field, FormTextField, SwitchRow, Text } from "../../ui"
import { CourseListEditor } from "./CourseListEditor"
import type { EditorValues } from "./editorValues"
import { QuestionListEditor } from "./QuestionListEditor"
import { ScheduleFields } from "./ScheduleFields"
import { SlotListEditor } from "./SlotListEditor"

interface EditorFieldsProps {
	type: CorrespondenceType
	uploads: AttachmentUploads
}

export function EditorFields({ type, uploads }: EditorFieldsProps): ReactNode {
	const { control } = useFormContext<EditorValues>()
	return (
		<>
			<Card>
				<FormTextField control={control} name="title" label="Title" placeholder="What is this form for?" />
				<FormTextField control={control} name="body" label="Message" isOptional multiline />
				<Controller
					control={control}
					name="attachments"
					render={({ field: { value, ref, onChange }, formState: { isSubmitted } }) => (
						<AttachmentField
							attachments={value}
							uploads={uploads}
							isSubmitted={isSubmitted}
							focusRef={ref}
							onChange={onChange}
						/>
					)}
				/>
			</Card>
			<Card>
				<ScheduleFields type={type} />
				<Divider />
				<Controller
					control={control}
					name="signatureRequired"
					render={({ field, fieldState }) => (
						<Field error={fieldState.error?.message} focusRef={field.ref}>
							<SwitchRow
								label="Signature required"
								description="Parents sign before they submit."
								isOn={field.value}
								onChange={field.onChange}
							/>
						</Field>
					)}
				/>
			</Card>
			{type === "consultation" && <SlotListEditor name="slots" publishedSlots={[]} />}
			{type === "afterschool" && <CourseListEditor />}
			<QuestionListEditor />
			<Text variant="caption" color="secondaryText" isCentered>
				Once you publish, the message and questions can't be changed.
			</Text>
		</>
	)
}
