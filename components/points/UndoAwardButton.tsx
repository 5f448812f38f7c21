import { useEffect, useState, type ReactNode } from "react"
import type { AwardRequest } from "../../domain/points/pointAward"
import { useSession } from "../../hooks/useSession"
import { showFailureToast } from "../../lib/toast"
import { undoAward } from "../../services/points/outboxWrites"
import { Button } from "../ui"

const DOUBLE_TAP_INTERVAL_MS = 350

interface UndoAwardButtonProps {
	award: AwardRequest
	onUndone?: () => void
}

export function UndoAwardButton({ award, onUndone }: UndoAwardButtonProps): ReactNode {
	const { outbox } = useSession()
	const [isEnabled, setIsEnabled] = useState(false)

	// The button appears where the confirm button was, so the second tap of a double tap would undo the award.
	useEffect(() => {
		const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS)
		return () => clearTimeout(timer)
	}, [])

	return (
		<Button
			label="Undo"
			icon="arrow-undo"
			variant="secondary"
			isCompact
			isDisabled={!isEnabled}
			onPress={() => void undoAward(outbox, award).then(onUndone, showFailureToast)}
		/>
	)
}
