import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../../helpers/theme"
import { useSheets, type SheetAction } from "../../../hooks/useSheets"
import { Card, IconButton, Row, Text } from "../../ui"

interface ItemCardProps {
	noun: string
	index: number
	itemCount: number
	minItemCount?: number
	onMove: (fromIndex: number, toIndex: number) => void
	onRemove: (index: number) => void
	children: ReactNode
}

/** One question or course in the editor, with a menu that moves or removes it. */
export function ItemCard({
	noun,
	index,
	itemCount,
	minItemCount = 0,
	onMove,
	onRemove,
	children,
}: ItemCardProps): ReactNode {
	const { showMenu, showConfirmation } = useSheets()
	const title = `${noun} ${index + 1}`

	function confirmRemoval(): void {
		showConfirmation({
			title: `Remove ${title.toLowerCase()}?`,
			message: "What you typed in it is lost.",
			confirmLabel: `Remove ${noun.toLowerCase()}`,
			isDestructive: true,
			onConfirm: () => onRemove(index),
		})
	}

	const actions: SheetAction[] = []
	if (index > 0) actions.push({ label: "Move up", icon: "arrow-up", onPress: () => onMove(index, index - 1) })
	if (index < itemCount - 1)
		actions.push({ label: "Move down", icon: "arrow-down", onPress: () => onMove(index, index + 1) })
	if (itemCount > minItemCount)
		actions.push({ label: "Remove", icon: "trash", isDestructive: true, onPress: confirmRemoval })

	return (
		<Card>
			<Row justify="space-between" style={styles.header}>
				<Text role="heading" variant="heading">
					{title}
				</Text>
				{actions.length > 0 && (
					<IconButton
						icon="ellipsis-horizontal"
						label={`Move or remove ${title}`}
						onPress={() => showMenu({ title, actions })}
					/>
				)}
			</Row>
			{children}
		</Card>
	)
}

const styles = StyleSheet.create({
	header: {
		minHeight: theme.touchTargetSize,
		marginVertical: -theme.spacing.sm,
		marginRight: -theme.spacing.sm,
	},
})
