import { useState, type ReactNode } from "react"
import { BottomSheet, Button, Text } from "./ui"

interface FormSheetProps {
	title: string
	footer: ReactNode
	/** Whether the form has changes that closing would discard. */
	isDirty: boolean
	onClose: () => void
	onShown?: () => void
	/** Unmounted during the confirmation, so the form's values must be held above the sheet. */
	children: ReactNode
}

/** A form in a sheet. It confirms a discard in place, because iOS presents one sheet at a time. */
export function FormSheet({ title, footer, isDirty, onClose, onShown, children }: FormSheetProps): ReactNode {
	const [isConfirming, setIsConfirming] = useState(false)
	const showForm = (): void => setIsConfirming(false)

	if (isConfirming) {
		const buttons = (
			<>
				<Button label="Discard changes" variant="danger" onPress={onClose} />
				<Button label="Keep editing" variant="neutral" onPress={showForm} />
			</>
		)
		return (
			<BottomSheet isVisible title="Discard your changes?" footer={buttons} onClose={showForm}>
				<Text color="secondaryText">What you entered here hasn't been saved.</Text>
			</BottomSheet>
		)
	}
	return (
		<BottomSheet
			isVisible
			title={title}
			footer={footer}
			onClose={isDirty ? () => setIsConfirming(true) : onClose}
			onShown={onShown}
		>
			{children}
		</BottomSheet>
	)
}
