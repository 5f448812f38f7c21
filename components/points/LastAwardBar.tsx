import type { ReactNode } from "react"
import type { AwardRequest } from "../../domain/points/pointAward"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatAward } from "../../helpers/formatPoints"
import { Column, Footer, IconBadge, Row, Text } from "../ui"
import { formatRecipients } from "./formatRecipients"
import { UndoAwardButton } from "./UndoAwardButton"

interface LastAwardBarProps {
	award: AwardRequest
	students: LabeledStudent[]
	/** Omits the names and the amount while the class can see the screen. */
	isDetailHidden: boolean
	onUndone: () => void
}

/** Confirms the latest award. Unlike a toast, it has no timeout and never covers the next award's panel. */
export function LastAwardBar({ award, students, isDetailHidden, onUndone }: LastAwardBarProps): ReactNode {
	return (
		<Footer>
			<Row gap="md">
				<IconBadge icon="checkmark" tone="success" size={36} />
				<Column isFlexible role="status" aria-live="polite">
					<Text variant="label" numberOfLines={2}>
						{isDetailHidden ? "Points saved" : formatAward(award)}
					</Text>
					{!isDetailHidden && (
						<Text variant="caption" color="secondaryText" numberOfLines={2}>
							{`${award.shared ? "Shared" : "Only me"} · ${formatRecipients(award.studentIds, students)}`}
						</Text>
					)}
				</Column>
				<UndoAwardButton award={award} onUndone={onUndone} />
			</Row>
		</Footer>
	)
}
