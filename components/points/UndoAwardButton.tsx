import type { ReactNode } from "react"
import type { AwardRequest } from "../../domain/points/pointAward"
import { useSession } from "../../hooks/useSession"
import { showFailureToast } from "../../lib/toast"
import { undoAward } from "../../services/points/outboxWrites"
import { Button } from "../ui"

interface UndoAwardButtonProps {
	award: AwardRequest
	onUndone?: () => void
}

export function UndoAwardButton({ award, onUndone }: UndoAwardButtonProps): ReactNode {
	const { outbox } = useSession()
	return (
		<Button
			label="Undo"
			icon="arrow-undo"
			variant="secondary"
			isCompact
			onPress={() => void undoAward(outbox, award).then(onUndone, showFailureToast)}
		/>
	)
}
