import type { ReactNode, Ref } from "react"
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form"
import { StyleSheet, TextInput, type TextInputProps } from "react-native"
import { theme } from "../../helpers/theme"
import { Field, type FieldProps } from "./Field"
import { layoutStyles } from "./layoutStyles"

interface TextFieldProps extends TextInputProps, Pick<FieldProps, "isOptional" | "hint" | "error"> {
	label: string
	/** Keeps the label for screen readers only. */
	isLabelHidden?: boolean
	ref?: Ref<TextInput>
}

export function TextField({
	label,
	isLabelHidden = false,
	isOptional,
	hint,
	error,
	style,
	...props
}: TextFieldProps): ReactNode {
	return (
		<Field label={isLabelHidden ? undefined : label} isOptional={isOptional} hint={hint} error={error}>
			<TextInput
				aria-label={label}
				maxFontSizeMultiplier={theme.maxFontScale.content}
				placeholderTextColor={theme.colors.secondaryText}
				cursorColor={theme.colors.primary}
				style={[
					layoutStyles.input,
					styles.input,
					props.multiline && styles.multiline,
					error !== undefined && styles.invalid,
					style,
				]}
				{...props}
			/>
		</Field>
	)
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
	control: Control<Values, unknown, Output>
	name: FieldPathByValue<Values, string>
}

/** A TextField bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: FormTextFieldProps<Values, Output>): ReactNode {
	const { field, fieldState } = useController({ control, name })
	return (
		<TextField
			ref={field.ref}
			value={field.value}
			onChangeText={field.onChange}
			onBlur={field.onBlur}
			error={fieldState.error?.message}
			{...props}
		/>
	)
}

// Makes a browser's textarea grow with its text, as a phone's input does. React Native ignores it.
const CONTENT_SIZING = { fieldSizing: "content" }

const styles = StyleSheet.create({
	// A line height misaligns the text of a single-line input on iOS.
	input: {
		paddingVertical: theme.spacing.md,
		fontFamily: theme.fonts.regular,
		fontSize: theme.typography.body.fontSize,
		color: theme.colors.text,
		// The primary color is too close to the color of an invalid field.
		outlineColor: theme.colors.text,
	},
	multiline: { ...CONTENT_SIZING, minHeight: 140, textAlignVertical: "top" },
	invalid: { borderColor: theme.colors.danger, outlineColor: theme.colors.danger },
})
