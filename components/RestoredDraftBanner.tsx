import type { ReactNode } from "react"
import { useSheets } from "../hooks/useSheets"
import { Banner } from "./ui"

interface RestoredDraftBannerProps {
	title?: string
	onDiscard: () => void
}

/** Says that a form was filled from the draft on this device, and offers to discard the draft. */
export function RestoredDraftBanner({
	title = "Picked up where you left off",
	onDiscard,
}: RestoredDraftBannerProps): ReactNode {
	const { showConfirmation } = useSheets()

	function handleDiscard(): void {
		showConfirmation({
			title: "Discard your unsaved work?",
			message: "Everything that you haven't saved here is removed from this device.",
			confirmLabel: "Discard unsaved work",
			isDestructive: true,
			onConfirm: onDiscard,
		})
	}

	return (
		<Banner tone="blue" icon="create" title={title} action={{ label: "Discard", onPress: handleDiscard }} />
	)
}
