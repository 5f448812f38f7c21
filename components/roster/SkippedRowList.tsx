import type { ReactNode } from "react"
import type { SkippedRow } from "../../domain/roster/import/parsedRoster"
import { MAX_NAME_LENGTH } from "../../domain/schemas"
import { formatCount } from "../../helpers/formatText"
import { Button, GroupTitle, ListCard, ListRow } from "../ui"

const REASON_TEXT: Record<SkippedRow["reason"], string> = {
	heading: "Looks like a title or total",
	"no-name": "No name",
	"name-too-long": `Over ${MAX_NAME_LENGTH} characters`,
}

interface SkippedRowListProps {
	skippedRows: SkippedRow[]
	onInclude: (skippedRow: SkippedRow) => void
}

function getRowTitle({ reason, text }: SkippedRow): string {
	if (reason !== "no-name") return text
	return text === "" ? "Other details" : `No. ${text}`
}

export function SkippedRowList({ skippedRows, onInclude }: SkippedRowListProps): ReactNode {
	if (skippedRows.length === 0) return null
	return (
		<>
			<GroupTitle title={formatCount(skippedRows.length, "skipped row")} />
			<ListCard>
				{skippedRows.map((row, index) => (
					<ListRow
						key={index}
						title={getRowTitle(row)}
						subtitle={`Row ${row.rowNumber} · ${REASON_TEXT[row.reason]}`}
						trailing={
							<Button
								label="Add"
								accessibilityLabel={`Add row ${row.rowNumber} as a student`}
								variant="text"
								isCompact
								onPress={() => onInclude(row)}
							/>
						}
					/>
				))}
			</ListCard>
		</>
	)
}
