import type { ReactNode } from "react"
import { useFormContext } from "react-hook-form"
import { StyleSheet } from "react-native"
import type { RecordKind } from "../../domain/records/classRecord"
import { DateField } from "../observations/DateField"
import { FormTextField } from "../ui"

/** The text and date of the enclosing record form. */
export function RecordTextFields({ kind }: { kind: RecordKind }): ReactNode {
	const { control } = useFormContext<{ text: string }>()
	return (
		<>
			<FormTextField
				control={control}
				name="text"
				label="What happened?"
				isOptional={kind !== "note"}
				multiline
				style={styles.text}
			/>
			<DateField />
		</>
	)
}

const styles = StyleSheet.create({ text: { minHeight: 88 } })
