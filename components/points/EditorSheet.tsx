import { useState, type ReactNode } from "react"
import type { OperationState } from "../../hooks/useOperation"
import { FormSheet } from "../FormSheet"
import { Button, Column, FailureBanner, OnlineButton, Row, Text } from "../ui"

interface EditorAction extends Pick<OperationState<never>, "isPending" | "failure"> {
	onPress: () => void
}

interface EditorSheetProps {
	title: string
	save: EditorAction
	/** Omitted for an item that is not saved yet. `message` names what is lost. */
	deletion?: EditorAction & { label: string; message: string }
	isDirty: boolean
	onClose: () => void
	children: ReactNode
}

/** A FormSheet with Save and Delete buttons. It also confirms a deletion in place. */
export function EditorSheet({
	title,
	save,
	deletion,
	isDirty,
	onClose,
	children,
}: EditorSheetProps): ReactNode {
	const [isConfirming, setIsConfirming] = useState(false)
	const confirmation = isConfirming ? deletion : undefined
	const { failure, isPending, onPress } = confirmation ?? save

	const footer = (
		<>
			<FailureBanner failure={failure} />
			<Row gap="sm" align="flex-end">
				{deletion && (
					<Button
						label={isConfirming ? "Cancel" : "Delete"}
						variant="neutral"
						isDisabled={isPending}
						onPress={() => setIsConfirming(!isConfirming)}
					/>
				)}
				<Column isFlexible>
					<OnlineButton
						label={confirmation?.label ?? "Save"}
						variant={confirmation ? "danger" : "primary"}
						offlineAction="make changes"
						isLoading={isPending}
						onPress={onPress}
					/>
				</Column>
			</Row>
		</>
	)

	return (
		<FormSheet
			title={confirmation ? `${confirmation.label}?` : title}
			footer={footer}
			isDirty={isDirty}
			onClose={onClose}
		>
			{confirmation ? <Text color="secondaryText">{confirmation.message}</Text> : children}
		</FormSheet>
	)
}
