import { useState, type ReactNode } from "react"
import { Button } from "../ui"
import { ExportSheet, type ExportSheetProps } from "./ExportSheet"

export function ReportExportButton(props: Omit<ExportSheetProps, "onHidden">): ReactNode {
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<Button
				label="PDF"
				accessibilityLabel="Export PDF or CSV"
				icon="share-outline"
				isCompact
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && <ExportSheet {...props} onHidden={() => setIsOpen(false)} />}
		</>
	)
}
