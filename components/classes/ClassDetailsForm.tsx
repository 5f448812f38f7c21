import { zodResolver } from "@hookform/resolvers/zod"
import { range } from "es-toolkit/math/range"
import type { ReactNode } from "react"
import { Controller, useForm } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { z } from "zod"
import {
	classDetailsSchema,
	KINDERGARTEN_GRADE,
	MAX_GRADE,
	MAX_SCHOOL_YEAR,
	MIN_SCHOOL_YEAR,
	type ClassDetails,
} from "../../domain/classes/classDetails"
import type { SchoolClass } from "../../domain/classes/schoolClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useOperation } from "../../hooks/useOperation"
import type { Operation } from "../../services/context"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { Card, Chip, Field, FormBody, FormTextField, OnlineButton, Row, Stepper, Text } from "../ui"

const formSchema = classDetailsSchema.extend({
	grade: z.number().nullable().pipe(classDetailsSchema.shape.grade),
})
const draftSchema = z.object({
	name: z.string(),
	school: z.string(),
	grade: z.number().nullable(),
	year: z.number(),
})

interface ClassDetailsFormProps {
	/** The class to edit, or null for a new one. */
	schoolClass: SchoolClass | null
	saveDetails: Operation<ClassDetails, unknown>
	/** Keeps the button busy after the save, while the screen waits to leave. */
	isLeaving?: boolean
	onSaved: () => void
}

export function ClassDetailsForm({
	schoolClass,
	saveDetails,
	isLeaving = false,
	onSaved,
}: ClassDetailsFormProps): ReactNode {
	const form = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: draftSchema.parse(
			schoolClass ?? { name: "", school: "", grade: null, year: new Date().getFullYear() },
		),
	})
	const { control } = form
	const draft = useFormDraft(form, `class/${schoolClass?.id ?? "new"}`, draftSchema)
	const save = useOperation(saveDetails, {
		isFailureInline: true,
		onSuccess() {
			draft.clearDraft()
			onSaved()
		},
	})

	return (
		<FormBody
			failure={save.failure}
			footer={
				<OnlineButton
					label={schoolClass ? "Save changes" : "Create class"}
					offlineAction="save the class"
					isLoading={save.isPending || isLeaving}
					onPress={form.handleSubmit((details) => save.run(details))}
				/>
			}
		>
			{draft.isRestored && <RestoredDraftBanner onDiscard={draft.discardDraft} />}
			<Card>
				<FormTextField
					control={control}
					name="name"
					label="Class name"
					placeholder="For example, 3-2"
					autoFocus={!schoolClass}
					autoCapitalize="words"
					enterKeyHint="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("school")}
				/>
				<FormTextField
					control={control}
					name="school"
					label="School"
					placeholder="Your school's name"
					autoCapitalize="words"
					enterKeyHint="done"
				/>
			</Card>
			<Card>
				<Controller
					control={control}
					name="grade"
					render={({ field, fieldState }) => (
						<Field label="Grade" error={fieldState.error?.message} focusRef={field.ref}>
							<Row gap="sm" canWrap role="radiogroup" aria-label="Grade">
								{range(KINDERGARTEN_GRADE, MAX_GRADE + 1).map((grade) => (
									<View key={grade} style={styles.gradeChip}>
										<Chip
											label={grade === KINDERGARTEN_GRADE ? "K" : String(grade)}
											isSelected={field.value === grade}
											onPress={() => field.onChange(grade)}
										/>
									</View>
								))}
							</Row>
						</Field>
					)}
				/>
			</Card>
			<Card>
				<Controller
					control={control}
					name="year"
					render={({ field }) => (
						<Row gap="sm" justify="space-between" canWrap>
							<View>
								<Text variant="strong">School year</Text>
								<Text variant="caption" color="secondaryText">
									When it starts
								</Text>
							</View>
							<Stepper
								label="school year"
								valueText={String(field.value)}
								canDecrease={field.value > MIN_SCHOOL_YEAR}
								canIncrease={field.value < MAX_SCHOOL_YEAR}
								onStep={(direction) => field.onChange(field.value + direction)}
							/>
						</Row>
					)}
				/>
			</Card>
		</FormBody>
	)
}

const styles = StyleSheet.create({ gradeChip: { minWidth: 55 } })
