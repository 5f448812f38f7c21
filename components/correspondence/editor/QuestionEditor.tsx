import type { ReactNode } from "react"
import { useController, useFormContext, useWatch } from "react-hook-form"
import type { Question } from "../../../domain/correspondence/correspondence"
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from "../../../domain/correspondence/correspondenceInput"
import { Button, Column, FormTextField, IconButton, Row, SegmentedControl, SwitchRow } from "../../ui"
import type { EditorValues } from "./editorValues"

const KINDS = [
	{ value: "single", label: "Pick one" },
	{ value: "multi", label: "Pick any" },
	{ value: "text", label: "Text" },
] as const

function OptionListEditor({ questionIndex }: { questionIndex: number }): ReactNode {
	const { control, getValues, setValue, clearErrors } = useFormContext<EditorValues>()
	const name = `questions.${questionIndex}.options` as const
	const options = useWatch({ control, name })

	function removeOption(removedIndex: number): void {
		clearErrors(name)
		setValue(
			name,
			getValues(name).filter((_option, index) => index !== removedIndex),
		)
	}

	return (
		<Column gap="sm">
			{options.map((_option, index) => (
				<Row key={index} align="flex-start">
					<Column isFlexible>
						<FormTextField
							control={control}
							name={`${name}.${index}`}
							label={`Question ${questionIndex + 1}, option ${index + 1}`}
							isLabelHidden
							placeholder={`Option ${index + 1}`}
						/>
					</Column>
					{options.length > MIN_OPTION_COUNT && (
						<IconButton
							icon="close"
							label={`Remove option ${index + 1}`}
							color="secondaryText"
							onPress={() => removeOption(index)}
						/>
					)}
				</Row>
			))}
			{options.length < MAX_OPTION_COUNT && (
				<Row>
					<Button
						label="Add option"
						icon="add"
						variant="text"
						isCompact
						onPress={() => setValue(name, [...getValues(name), ""])}
					/>
				</Row>
			)}
		</Column>
	)
}

export function QuestionEditor({ index }: { index: number }): ReactNode {
	const { control, getValues, setValue } = useFormContext<EditorValues>()
	const kind = useController({ control, name: `questions.${index}.kind` }).field
	const isRequired = useController({ control, name: `questions.${index}.isRequired` }).field

	function handleKindChange(nextKind: Question["kind"]): void {
		const optionsName = `questions.${index}.options` as const
		if (getValues(optionsName).length === 0) setValue(optionsName, ["", ""])
		kind.onChange(nextKind)
	}

	return (
		<>
			<FormTextField
				control={control}
				name={`questions.${index}.prompt`}
				label={`Question ${index + 1}`}
				isLabelHidden
				placeholder="What do you want to ask?"
			/>
			<SegmentedControl segments={KINDS} value={kind.value} onChange={handleKindChange} />
			{kind.value !== "text" && <OptionListEditor questionIndex={index} />}
			<SwitchRow label="Answer required" isOn={isRequired.value} onChange={isRequired.onChange} />
		</>
	)
}
