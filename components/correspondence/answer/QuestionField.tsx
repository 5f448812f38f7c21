import { intersection } from "es-toolkit/array/intersection"
import { xor } from "es-toolkit/array/xor"
import type { ReactNode } from "react"
import { useController, type Control } from "react-hook-form"
import { StyleSheet } from "react-native"
import type { Question } from "../../../domain/correspondence/correspondence"
import type { Submission } from "../../../domain/correspondence/response"
import { ChoiceRow, Field, Text, TextField } from "../../ui"

interface QuestionFieldProps {
	control: Control<Submission>
	question: Question
	index: number
}

export function QuestionField({ control, question, index }: QuestionFieldProps): ReactNode {
	const { kind, prompt, options, isRequired } = question
	const { field, fieldState } = useController({ control, name: `answers.${index}.value` })
	const fieldProps = {
		label: `${index + 1}. ${prompt}`,
		isOptional: !isRequired,
		error: fieldState.error?.message,
	}
	const selectedOptions = field.value === "" ? [] : [field.value].flat()

	function handleOptionPress(option: string): void {
		if (kind === "multi") field.onChange(intersection(options, xor(selectedOptions, [option])))
		else field.onChange(!isRequired && field.value === option ? "" : option)
	}

	if (kind === "text") {
		return (
			<TextField
				{...fieldProps}
				ref={field.ref}
				multiline
				value={String(field.value)}
				onChangeText={field.onChange}
				style={styles.textAnswer}
			/>
		)
	}
	return (
		<Field {...fieldProps} focusRef={field.ref}>
			{kind === "multi" && (
				<Text variant="detail" color="secondaryText">
					Choose all that apply
				</Text>
			)}
			{options.map((option, optionIndex) => (
				<ChoiceRow
					key={optionIndex}
					role={kind === "multi" ? "checkbox" : "radio"}
					label={option}
					isSelected={selectedOptions.includes(option)}
					onPress={() => handleOptionPress(option)}
				/>
			))}
		</Field>
	)
}

const styles = StyleSheet.create({ textAnswer: { minHeight: 72 } })
