import type { ReactNode } from "react"
import { useSheets } from "../../hooks/useSheets"
import { Banner } from "../ui"

interface DraftBannerProps {
	/** What the user calls the item: "note", "article". */
	noun: string
	onDiscard: () => void
}

/** Says that the form was filled from an earlier draft, and offers to discard it. */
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
