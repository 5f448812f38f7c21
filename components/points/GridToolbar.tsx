import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSheets, type SheetAction } from "../../hooks/useSheets"
import { Column, IconButton, Row, SegmentedControl } from "../ui"
import { PERIOD_LABELS, type GridOptions } from "./useGridOptions"

const PERIOD_SEGMENTS = [
	{ value: "thisWeek", label: PERIOD_LABELS.thisWeek },
	{ value: "allTime", label: PERIOD_LABELS.allTime },
] as const

interface GridToolbarProps {
	options: GridOptions
	onChange: (options: GridOptions) => void
}

export function GridToolbar({ options, onChange }: GridToolbarProps): ReactNode {
	const navigation = useNavigation()
	const { classId, canEdit } = useCurrentClass()
	const { showMenu } = useSheets()

	function handleMenu(): void {
		const actions: SheetAction[] = [
			{
				label: "History",
				description: canEdit ? "Correct, share or delete an award" : "Every award in this class",
				icon: "time",
				onPress: () => navigation.navigate("PointHistory", { classId }),
			},
			{
				label: "Insights",
				description: "Trends, and who has had no recognition",
				icon: "bar-chart",
				onPress: () => navigation.navigate("PointInsights", { classId }),
			},
		]
		if (canEdit) {
			actions.push({
				label: "Presets and groups",
				description: "Your reasons, amounts and teams",
				icon: "options",
				onPress: () => navigation.navigate("PointSettings", { classId }),
			})
		}
		showMenu({ title: "Points", actions })
	}

	return (
		<Row gap="sm">
			<Column isFlexible>
				<SegmentedControl
					segments={PERIOD_SEGMENTS}
					value={options.period}
					onChange={(period) => onChange({ ...options, period })}
				/>
			</Column>
			<IconButton
				icon={options.isTotalHidden ? "eye-off" : "eye-off-outline"}
				label={options.isTotalHidden ? "Show totals" : "Hide totals"}
				color={options.isTotalHidden ? "inverseText" : "text"}
				background={options.isTotalHidden ? "text" : "surface"}
				onPress={() => onChange({ ...options, isTotalHidden: !options.isTotalHidden })}
			/>
			<IconButton
				icon="ellipsis-horizontal"
				label="History, insights and presets"
				background="surface"
				onPress={handleMenu}
			/>
		</Row>
	)
}
