import type { ReactNode } from "react"
import type { LabeledStudent } from "../../domain/roster/student"
import { Column, Footer, IconButton, Row, Text } from "../ui"

interface StudentPagerProps {
	students: LabeledStudent[]
	studentId: string
	onChange: (studentId: string) => void
	/** Replaces "12 of 28" between the arrows. */
	children?: ReactNode
}

export function StudentPager({ students, studentId, onChange, children }: StudentPagerProps): ReactNode {
	const index = students.findIndex((student) => student.id === studentId)

	function renderArrow(
		icon: "chevron-back" | "chevron-forward",
		label: string,
		student: LabeledStudent | undefined,
	): ReactNode {
		return (
			<IconButton
				icon={icon}
				label={student ? `${label}: ${student.label}` : label}
				background="neutralTint"
				isDisabled={!student}
				onPress={() => student && onChange(student.id)}
			/>
		)
	}

	return (
		<Footer>
			<Row gap="md">
				{renderArrow("chevron-back", "Previous student", students[index - 1])}
				<Column isFlexible>
					{children ?? (
						<Text
							variant="label"
							color="secondaryText"
							isCentered
						>{`${index + 1} of ${students.length}`}</Text>
					)}
				</Column>
				{renderArrow("chevron-forward", "Next student", students[index + 1])}
			</Row>
		</Footer>
	)
}
