import type { ReactNode } from "react"
import { View } from "react-native"
import type { SheetAction } from "../../hooks/useSheets"
import { IconBadge } from "./IconBadge"
import { ListRow } from "./ListRow"

interface SheetActionListProps {
	actions: SheetAction[]
	onSelect: (action: SheetAction) => void
}

export function SheetActionList({ actions, onSelect }: SheetActionListProps): ReactNode {
	return (
		<View>
			{actions.map((action, index) => (
				<ListRow
					key={index}
					title={action.label}
					titleColor={action.isDestructive ? "danger" : "text"}
					subtitle={action.description}
					leading={
						<IconBadge icon={action.icon} tone={action.isDestructive ? "danger" : "neutral"} size={36} />
					}
					hasChevron={false}
					onPress={() => onSelect(action)}
				/>
			))}
		</View>
	)
}
