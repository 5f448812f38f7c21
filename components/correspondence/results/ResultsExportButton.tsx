import type { ReactNode } from "react"
import { buildBlankFormPdf } from "../../../helpers/correspondence/printBlankForm"
import { buildCourseListsPdf, buildSchedulePdf } from "../../../helpers/correspondence/printBookings"
import type { PdfDocument } from "../../../helpers/correspondence/printLayout"
import { buildAllResponsesPdf } from "../../../helpers/correspondence/printReceipts"
import { buildResultsTable } from "../../../helpers/correspondence/studentResults"
import { buildCsv } from "../../../helpers/csv"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useOperation } from "../../../hooks/useOperation"
import { useSession } from "../../../hooks/useSession"
import { useSheets, type SheetAction } from "../../../hooks/useSheets"
import { showFailureToast } from "../../../lib/toast"
import { fetchRevisions } from "../../../services/correspondence/correspondenceOperations"
import { shareTextFile } from "../../../services/media/mediaFiles"
import { Button } from "../../ui"
import type { ResultsProps } from "./resultsProps"

export function ResultsExportButton({ form, results }: ResultsProps): ReactNode {
	const { context } = useSession()
	const { classId, schoolClass, timeZone } = useCurrentClass()
	const { showMenu } = useSheets()
	const printContext = { form, schoolClass }
	const sharePdf = (document: PdfDocument): void =>
		void context.sharing.sharePdf(document).catch(showFailureToast)
	const revisions = useOperation(fetchRevisions, {
		onSuccess: (data) => sharePdf(buildAllResponsesPdf(printContext, results, data)),
	})

	function shareTable(): void {
		const text = buildCsv(buildResultsTable(form, results, timeZone))
		shareTextFile(context, { name: `${form.title}.csv`, mime: "text/csv", text }).catch(showFailureToast)
	}

	const actions: SheetAction[] = [
		{
			label: "Table (CSV)",
			description: "One row for each student, for Excel",
			icon: "grid",
			onPress: shareTable,
		},
		{
			label: "All responses (PDF)",
			description: "Every answer and signature, with its history",
			icon: "documents",
			onPress: () => revisions.run({ classId, correspondenceId: form.id }),
		},
		{
			label: "Blank form (PDF)",
			description: "For a family that answers on paper",
			icon: "print",
			onPress: () => sharePdf(buildBlankFormPdf(printContext, Date.now())),
		},
	]
	if (form.type === "consultation") {
		actions.unshift({
			label: "Schedule (PDF)",
			description: "Who comes when, day by day",
			icon: "calendar",
			onPress: () => sharePdf(buildSchedulePdf(printContext, results)),
		})
	}
	if (form.type === "afterschool") {
		actions.unshift({
			label: "Class lists (PDF)",
			description: "One page for each after-school class",
			icon: "list",
			onPress: () => sharePdf(buildCourseListsPdf(printContext, results)),
		})
	}

	return (
		<Button
			label="Export"
			icon="share-outline"
			isCompact
			isLoading={revisions.isPending}
			onPress={() => showMenu({ title: "Export or print", actions })}
		/>
	)
}
