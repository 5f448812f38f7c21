import { useState, type ReactNode } from "react"
import { useController } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatStudentNames } from "../students/formatStudentNames"
import { StudentPicker } from "../students/StudentPicker"
import { Avatar, Button, Column, Field, layoutStyles, Row, Text } from "../ui"

interface StudentsFieldProps {
	students: LabeledStudent[]
	/** Shown under the names of several students. */
	groupHint: string
	/** If given, the first selected student collapses the roster, and this is called. */
	onFirstSelection?: () => void
}

/** The `studentIds` field of the enclosing form: the roster as chips, or a summary of the selection. */
export function StudentsField({ students, groupHint, onFirstSelection }: StudentsFieldProps): ReactNode {
	const { field, fieldState } = useController<{ studentIds: string[] }, "studentIds">({ name: "studentIds" })
	const [isExpanded, setIsExpanded] = useState(false)
	const selectedStudents = students.filter(({ id }) => field.value.includes(id))
	const [firstStudent] = selectedStudents
	const isGroup = selectedStudents.length > 1

	function handleChange(studentIds: string[]): void {
		field.onChange(studentIds)
		if (!onFirstSelection) setIsExpanded(true)
		else if (!isExpanded) onFirstSelection()
	}

	if (!firstStudent || isExpanded) {
		return (
			<Field label="Who is it about?" error={fieldState.error?.message} focusRef={field.ref}>
				<StudentPicker students={students} selectedIds={field.value} isMultiple onChange={handleChange} />
				{firstStudent && (
					<Button label="Done" variant="secondary" isCompact onPress={() => setIsExpanded(false)} />
				)}
			</Field>
		)
	}
	return (
		<Row gap="md">
			{!isGroup && <Avatar id={firstStudent.id} name={firstStudent.name} />}
			<Row isFlexible canWrap justify="space-between">
				<Column aria-live="polite" style={styles.names}>
					<Text variant={isGroup ? "strong" : "heading"}>{formatStudentNames(selectedStudents)}</Text>
					<Text variant="detail" color="secondaryText">
						{isGroup ? groupHint : `No. ${firstStudent.number}`}
					</Text>
				</Column>
				<View style={layoutStyles.flushTextButton}>
					<Button
						label="Change"
						accessibilityLabel="Change or add students"
						variant="text"
						isCompact
						onPress={() => setIsExpanded(true)}
					/>
				</View>
			</Row>
		</Row>
	)
}

const styles = StyleSheet.create({ names: { maxWidth: "100%" } })
