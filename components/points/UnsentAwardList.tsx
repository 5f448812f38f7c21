import type { ReactNode } from "react"
import type { LabeledStudent } from "../../domain/roster/student"
import { OutboxStatus } from "../OutboxStatus"
import { Card, Tag } from "../ui"
import { formatRecipients } from "./formatRecipients"
import { PointRow } from "./PointRow"
import { UndoAwardButton } from "./UndoAwardButton"
import { useClassPoints } from "./useClassPoints"

/** The awards in the outbox, newest first, and any undo that the server rejected. */
export function UnsentAwardList({ students }: { students: LabeledStudent[] }): ReactNode {
	const { awardItems, undoItems } = useClassPoints()
	const failedUndoItems = undoItems.filter((item) => item.status === "failed")
	return [...awardItems, ...failedUndoItems].reverse().map((item) => (
		<Card key={item.id}>
			<PointRow
				details={item.payload}
				subtitle={formatRecipients(item.payload.studentIds, students)}
				trailing={
					failedUndoItems.includes(item) ? (
						<Tag label="Not undone" tone="danger" />
					) : (
						item.status !== "failed" && <UndoAwardButton award={item.payload} />
					)
				}
			/>
			<OutboxStatus item={item} noun={failedUndoItems.includes(item) ? "undo" : "award"} />
		</Card>
	))
}
