import type { ReactNode } from "react"
import {
	useController,
	type Control,
	type FieldPath,
	type FieldPathValue,
	type FieldValues,
} from "react-hook-form"
import { Chip, Field, Row } from "../ui"

interface ChipFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
	control: Control<Values, unknown, Output>
	name: Name
	label: string
	hint?: string
	options: { value: FieldPathValue<Values, Name>; label: string }[]
}

/** A single choice among a few options, bound to react-hook-form. */
export function ChipField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
	control,
	name,
	label,
	hint,
	options,
}: ChipFieldProps<Values, Name, Output>): ReactNode {
	const { field } = useController({ control, name })
	return (
		<Field label={label} hint={hint}>
			<Row role="radiogroup" aria-label={label} gap="sm" canWrap>
				{options.map((option) => (
					<Chip
						key={option.label}
						label={option.label}
						isSelected={option.value === field.value}
						onPress={() => field.onChange(option.value)}
					/>
				))}
			</Row>
		</Field>
	)
}
