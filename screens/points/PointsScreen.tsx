import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { AwardPanel } from "../../components/points/AwardPanel"
import { formatRecipients } from "../../components/points/formatRecipients"
import { GridToolbar } from "../../components/points/GridToolbar"
import { GroupChips } from "../../components/points/GroupChips"
import { LastAwardBar } from "../../components/points/LastAwardBar"
import { StudentGrid } from "../../components/points/StudentGrid"
import { useAwardSelection } from "../../components/points/useAwardSelection"
import { useClassPoints } from "../../components/points/useClassPoints"
import { PERIOD_LABELS, useGridOptions } from "../../components/points/useGridOptions"
import { usePointPresets } from "../../components/points/usePointSettings"
import { EmptyRoster } from "../../components/students/EmptyRoster"
import {
	Banner,
	Button,
	IconButton,
	MissingDataBanner,
	PageScroll,
	PendingPage,
	Screen,
} from "../../components/ui"
import { resolvePresets } from "../../domain/points/pointPreset"
import type { ClassScope } from "../../domain/schemas"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"

export function PointsScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit } = useCurrentClass()
	const roster = useStudents()
	const students = roster.data ?? []
	const { summary, getTotals, awardItems, undoItems } = useClassPoints()
	// The defaults keep awards possible offline on a device that has never loaded the presets.
	const presets = usePointPresets().data ?? resolvePresets([])
	const [options, setOptions] = useGridOptions()
	const { selectedIds, lastAward, setSelectedIds, toggleStudent, confirmAward, clearLastAward } =
		useAwardSelection(students)
	const hasSelection = selectedIds.length > 0
	const failedCount = [...awardItems, ...undoItems].filter((item) => item.status === "failed").length

	if (students.length === 0) {
		return (
			<Screen title="Points" subtitle={className}>
				{roster.data ? (
					<EmptyRoster message="Add your students to start giving points." />
				) : (
					<PendingPage failure={roster.failure} />
				)}
			</Screen>
		)
	}

	const selectionButtons = (
		<>
			{hasSelection && (
				<IconButton
					icon="close"
					label="Clear selection"
					background="neutralTint"
					onPress={() => setSelectedIds([])}
				/>
			)}
			{selectedIds.length < students.length && (
				<Button
					label="Select all"
					variant="text"
					isCompact
					onPress={() => setSelectedIds(students.map(({ id }) => id))}
				/>
			)}
		</>
	)

	return (
		<Screen
			title="Points"
			subtitle={`${className} · ${options.isTotalHidden ? "Totals hidden" : PERIOD_LABELS[options.period]}`}
			action={canEdit && selectionButtons}
		>
			<PageScroll>
				{failedCount > 0 && (
					<Banner
						tone="danger"
						title={`${formatCount(failedCount, "change")} not sent`}
						action={{ label: "Review", onPress: () => navigation.navigate("PointHistory", { classId }) }}
					/>
				)}
				<MissingDataBanner title="Totals haven't loaded" failure={summary.failure} />
				<GridToolbar options={options} onChange={setOptions} />
				{canEdit && <GroupChips selectedIds={selectedIds} onChange={setSelectedIds} />}
				<StudentGrid
					students={students}
					selectedIds={selectedIds}
					isDisabled={!canEdit}
					getPointTotal={(studentId) =>
						options.isTotalHidden ? undefined : getTotals(studentId)?.[options.period]
					}
					onToggle={toggleStudent}
				/>
			</PageScroll>
			{canEdit && hasSelection && (
				<AwardPanel
					title={
						selectedIds.length === 1
							? formatRecipients(selectedIds, students)
							: formatCount(selectedIds.length, "student")
					}
					presets={presets}
					onConfirm={confirmAward}
				/>
			)}
			{canEdit && !hasSelection && lastAward && (
				<LastAwardBar
					award={lastAward}
					students={students}
					isDetailHidden={options.isTotalHidden}
					onUndone={clearLastAward}
				/>
			)}
		</Screen>
	)
}
