import type { ReactNode } from "react"
import type { LabeledStudent } from "../../domain/roster/student"
import { Card, Column, IconBadge, Row, Tag, Text } from "../ui"

interface RecognitionCardProps {
	/** The students without a positive award this week. */
	unrecognizedStudents: LabeledStudent[]
	studentCount: number
}

export function RecognitionCard({ unrecognizedStudents, studentCount }: RecognitionCardProps): ReactNode {
	const isComplete = unrecognizedStudents.length === 0
	return (
		<Card>
			<Row gap="md">
				<IconBadge
					icon={isComplete ? "checkmark" : "star-outline"}
					tone={isComplete ? "success" : "warning"}
				/>
				<Column isFlexible>
					<Text role="heading" variant="heading">
						{isComplete ? "Everyone was recognized" : "No recognition this week"}
					</Text>
					<Text variant="detail" color="secondaryText">
						{`${studentCount - unrecognizedStudents.length} of ${studentCount} earned points since Monday`}
					</Text>
				</Column>
			</Row>
			{!isComplete && (
				<Row gap="sm" canWrap>
					{unrecognizedStudents.map(({ id, label }) => (
						<Tag key={id} label={label} tone="warning" />
					))}
				</Row>
			)}
		</Card>
	)
}
