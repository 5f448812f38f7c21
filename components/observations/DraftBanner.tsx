import type { ReactNode } from "react"
import { useSheets } from "../../hooks/useSheets"
import { Banner } from "../ui"

interface DraftBannerProps {
	noun: "note" | "record"
	onDiscard: () => void
}

/** Says that the form holds an earlier draft, which may be about another student than the one just chosen. */
export function DraftBanner({ noun, onDiscard }: DraftBannerProps): ReactNode {
	const { showConfirmation } = useSheets()

	function handleDiscard(): void {
		showConfirmation({
			title: "Discard this draft?",
			message: `Everything you wrote or added to this unfinished ${noun} is deleted.`,
			confirmLabel: "Discard draft",
			isDestructive: true,
			onConfirm: onDiscard,
		})
	}

	return (
		<Banner
			tone="blue"
			icon="create"
			title={`Your unfinished ${noun}`}
			action={{ label: "Discard", onPress: handleDiscard }}
		/>
	)
}
