import { useState, type ReactNode } from "react"
import type { LabeledDateRange } from "../../domain/reports/dateRange"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useIsOnline } from "../../hooks/useStore"
import { Banner, BottomSheet, Button, FailureBanner, OnlineButton, ProgressBar, SwitchRow, Text } from "../ui"
import { DateRangePicker } from "./DateRangePicker"
import { useReportExport } from "./useReportExport"
import { useTermComments } from "./useTermComments"

export interface ExportSheetProps {
	students: LabeledStudent[]
	initialRange: LabeledDateRange | null
	onHidden: () => void
}

/** Mounted for one export, so that "Include private items" is off every time it opens. */
export function ExportSheet({ students, initialRange, onHidden }: ExportSheetProps): ReactNode {
	const { classId, schoolClass, isTeacher } = useCurrentClass()
	const isOnline = useIsOnline()
	const [isVisible, setIsVisible] = useState(true)
	const [range, setRange] = useState(initialRange)
	const [hasPhotos, setHasPhotos] = useState(true)
	const [hasPrivateItems, setHasPrivateItems] = useState(false)
	const { progress, failure, startExport, cancelExport, shareFile } = useReportExport(() =>
		setIsVisible(false),
	)
	const privateComments = useTermComments()
		.listWrittenComments(students)
		.filter((comment) => !comment.shared)
	const isExporting = progress !== null

	function handleExport(format: "pdf" | "csv"): void {
		startExport({
			format,
			classId,
			schoolClass,
			students,
			range,
			hasPhotos,
			audience: hasPrivateItems ? "teacher" : "parent",
		})
	}

	function handleClose(): void {
		cancelExport()
		setIsVisible(false)
	}

	function handleHidden(): void {
		shareFile()
		onHidden()
	}

	const footer = (
		<>
			<FailureBanner failure={failure} />
			<OnlineButton
				label="Create PDF"
				icon="document-text-outline"
				offlineAction="export"
				onPress={() => handleExport("pdf")}
			/>
			<Button
				label="Points and notes as CSV"
				icon="grid-outline"
				variant="neutral"
				isDisabled={!isOnline}
				onPress={() => handleExport("csv")}
			/>
		</>
	)

	return (
		<BottomSheet
			isVisible={isVisible}
			title={
				students.length === 1 ? `Export ${students[0]?.label}'s report` : `Export ${students.length} reports`
			}
			footer={isExporting ? <Button label="Cancel" variant="neutral" onPress={handleClose} /> : footer}
			onClose={handleClose}
			onHidden={handleHidden}
		>
			{isExporting ? (
				<>
					<Text color="secondaryText">Preparing your file…</Text>
					<ProgressBar fraction={progress} label="Preparing your file" />
				</>
			) : (
				<>
					<DateRangePicker range={range} onChange={setRange} />
					<SwitchRow
						label="Include photos"
						description="In the PDF"
						isOn={hasPhotos}
						onChange={setHasPhotos}
					/>
					{isTeacher && (
						<SwitchRow
							label="Include private items"
							description={
								hasPrivateItems
									? "For you only. Don't send it to families."
									: "Off: only what is shared with parents"
							}
							isOn={hasPrivateItems}
							onChange={setHasPrivateItems}
						/>
					)}
					{!hasPrivateItems && privateComments.length > 0 && (
						<Banner
							icon="lock-closed"
							title={`${formatCount(privateComments.length, "private term comment")} will be left out`}
						/>
					)}
				</>
			)}
		</BottomSheet>
	)
}
