import type { ReactNode } from "react"
import type { FormDraft } from "../../hooks/useFormDraft"
import { useSheets } from "../../hooks/useSheets"
import { Banner } from "../ui"

interface RestoredDraftBannerProps {
	draft: FormDraft
	/** Returns the form to its initial values. */
	onReset: () => void
}

export function RestoredDraftBanner({ draft, onReset }: RestoredDraftBannerProps): ReactNode {
	const { showConfirmation } = useSheets()

	function handleDiscard(): void {
		showConfirmation({
			title: "Discard your changes?",
			message: "Everything that you haven't saved here is removed from this device.",
			confirmLabel: "Discard changes",
			isDestructive: true,
			onConfirm() {
				onReset()
				draft.clearDraft()
			},
		})
	}

	return (
		draft.isRestored && (
			<Banner
				tone="blue"
				icon="create"
				title="You have unsaved changes"
				action={{ label: "Discard", onPress: handleDiscard }}
			/>
		)
	)
}
