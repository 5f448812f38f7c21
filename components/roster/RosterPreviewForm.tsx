import { useCallback, useRef, type ReactNode } from "react"
import {
	findNumberConflict,
	getPreviewRowStatus,
	includeSkippedRow,
	renumberConflictingRows,
	type PreviewRow,
	type RosterPreview,
} from "../../domain/roster/import/previewRows"
import { MAX_STUDENTS_PER_CLASS, studentFormSchema, type Student } from "../../domain/roster/student"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { createId } from "../../lib/createId"
import { showErrorToast } from "../../lib/toast"
import { addStudents } from "../../services/roster/rosterOperations"
import { Banner, Card, FormBody, OnlineButton, Row, Tag, Text } from "../ui"
import { PreviewRowEditor } from "./PreviewRowEditor"
import { SkippedRowList } from "./SkippedRowList"

interface RosterPreviewFormProps {
	preview: RosterPreview
	students: Student[]
	/** Must be a stable function, since rows are memoized on it. */
	onUpdate: (update: (preview: RosterPreview) => RosterPreview) => void
	onAdded: (studentCount: number) => void
}

export function RosterPreviewForm({
	preview: { rows, skippedRows },
	students,
	onUpdate,
	onAdded,
}: RosterPreviewFormProps): ReactNode {
	const { classId } = useCurrentClass()
	const firstErrorRef = useRef<{ focus: () => void }>(null)
	const addition = useOperation(addStudents, {
		isFailureInline: true,
		onSuccess: (_output, input) => onAdded(input.students.length),
	})
	// A pending or timed-out request may have added these rows, which must not conflict with themselves.
	const roster = students.filter((student) => !rows.some((row) => row.id === student.id))
	const statuses = rows.map((row) => getPreviewRowStatus(row, rows, roster))
	const firstErrorIndex = statuses.findIndex((status) => status.error)
	const duplicateCount = statuses.filter((status) => status.warning).length
	const conflictCount = rows.filter((row) => findNumberConflict(row, rows, roster)).length
	const includedRows = rows.filter((row) => row.isIncluded)

	const handleRowChange = useCallback(
		(rowId: string, changes: Partial<PreviewRow>) =>
			onUpdate((preview) => ({
				...preview,
				rows: preview.rows.map((row) => (row.id === rowId ? { ...row, ...changes } : row)),
			})),
		[onUpdate],
	)

	function handleSubmit(): void {
		const excessCount = roster.length + includedRows.length - MAX_STUDENTS_PER_CLASS
		if (includedRows.length === 0) return showErrorToast("Tick the students to add.")
		if (excessCount > 0)
			return showErrorToast(
				`A class can have up to ${MAX_STUDENTS_PER_CLASS} students. Untick ${excessCount}.`,
			)
		if (firstErrorIndex >= 0) return firstErrorRef.current?.focus()
		addition.run({
			classId,
			students: includedRows.map((row) => ({ id: row.id, ...studentFormSchema.parse(row) })),
		})
	}

	return (
		<FormBody
			failure={addition.failure}
			footer={
				<OnlineButton
					label={`Add ${formatCount(includedRows.length, "student")}`}
					offlineAction="add students"
					isLoading={addition.isPending}
					onPress={handleSubmit}
				/>
			}
		>
			{conflictCount > 0 && (
				<Banner
					title={`${formatCount(conflictCount, "number is", "numbers are")} already in use`}
					action={{
						label: "Renumber",
						onPress: () =>
							onUpdate((preview) => ({ ...preview, rows: renumberConflictingRows(preview.rows, roster) })),
					}}
				/>
			)}
			<Card>
				<Text variant="strong">Check the numbers and names</Text>
				<Row gap="sm" canWrap>
					<Tag label={`${rows.length} found`} icon="people" tone="success" />
					{duplicateCount > 0 && <Tag label={formatCount(duplicateCount, "duplicate")} tone="warning" />}
					{skippedRows.length > 0 && <Tag label={`${skippedRows.length} skipped`} />}
				</Row>
				{rows.map((row, index) => (
					<PreviewRowEditor
						key={row.id}
						{...row}
						{...statuses[index]}
						position={index + 1}
						focusRef={index === firstErrorIndex ? firstErrorRef : undefined}
						onChange={handleRowChange}
					/>
				))}
			</Card>
			<SkippedRowList
				skippedRows={skippedRows}
				onInclude={(skippedRow) =>
					onUpdate(() => includeSkippedRow({ rows, skippedRows }, skippedRow, roster, createId()))
				}
			/>
		</FormBody>
	)
}
