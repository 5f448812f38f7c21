import type { ReactNode } from "react"
import { Controller, useFieldArray, useFormContext } from "react-hook-form"
import { MAX_COURSE_COUNT } from "../../../domain/correspondence/correspondenceInput"
import { buildCourse } from "../../../domain/correspondence/templates"
import { createId } from "../../../lib/createId"
import { Button, FormTextField, TextField } from "../../ui"
import type { EditorValues } from "./editorValues"
import { ItemCard } from "./ItemCard"

/** The first whole number in `text`, or 0. NFKC turns full-width digits into ASCII ones. */
function parseCapacity(text: string): number {
	return Number(/\d{1,6}/.exec(text.normalize("NFKC"))?.[0] ?? 0)
}

export function CourseListEditor(): ReactNode {
	const { control } = useFormContext<EditorValues>()
	const { fields, append, move, remove } = useFieldArray({ control, name: "courses" })
	return (
		<>
			{fields.map(({ id }, index) => (
				<ItemCard
					key={id}
					noun="Class"
					index={index}
					itemCount={fields.length}
					minItemCount={1}
					onMove={move}
					onRemove={remove}
				>
					<FormTextField
						control={control}
						name={`courses.${index}.name`}
						label="Name"
						placeholder="Chess club"
					/>
					<FormTextField
						control={control}
						name={`courses.${index}.schedule`}
						label="Schedule"
						isOptional
						placeholder="Tuesdays, 3–4 PM"
					/>
					<Controller
						control={control}
						name={`courses.${index}.capacity`}
						render={({ field, fieldState }) => (
							<TextField
								ref={field.ref}
								label="Seats"
								inputMode="numeric"
								value={field.value ? String(field.value) : ""}
								error={fieldState.error?.message}
								onChangeText={(text) => field.onChange(parseCapacity(text))}
							/>
						)}
					/>
				</ItemCard>
			))}
			{fields.length < MAX_COURSE_COUNT && (
				<Button
					label="Add class"
					icon="add"
					variant="secondary"
					onPress={() => append(buildCourse(createId(), "", ""))}
				/>
			)}
		</>
	)
}
