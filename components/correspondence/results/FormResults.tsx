import { useState, type ReactNode } from "react"
import { listClassWarnings } from "../../../helpers/correspondence/studentResults"
import { formatNames } from "../../../helpers/formatText"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { Banner, PageScroll, PendingState, ResultView, Row, Screen, SegmentedControl } from "../../ui"
import { useCorrespondence, useStudentResults } from "../useCorrespondence"
import { AnswerSummary, TextAnswers } from "./AnswerSummary"
import { ResultsExportButton } from "./ResultsExportButton"
import { FormMenuButton } from "./FormMenuButton"
import { NotSubmittedCard } from "./NotSubmittedCard"
import { ProgressCard } from "./ProgressCard"
import type { ResultsProps } from "./resultsProps"
import { ResultsTable } from "./ResultsTable"
import { StudentResultList } from "./StudentResultList"

const VIEWS = [
	{ value: "summary", label: "Summary" },
	{ value: "students", label: "By student" },
	{ value: "table", label: "Table" },
] as const

function ResultViews({ form, results }: ResultsProps): ReactNode {
	const [view, setView] = useState<"summary" | "students" | "table">("summary")
	return (
		<>
			{results.length === 0 && (
				<Banner
					tone="blue"
					icon="people"
					title="No students yet"
					message="Add them in Roster, under More, so that their parents can answer."
				/>
			)}
			<ProgressCard form={form} results={results} />
			<SegmentedControl segments={VIEWS} value={view} onChange={setView} />
			{view === "summary" && (
				<>
					{listClassWarnings(results).map(({ warning, studentLabels }) => (
						<Banner
							key={warning}
							title={warning}
							message={formatNames(studentLabels)}
							action={{ label: "View", onPress: () => setView("students") }}
						/>
					))}
					<AnswerSummary form={form} results={results} />
					<NotSubmittedCard form={form} results={results} />
					<TextAnswers form={form} results={results} />
				</>
			)}
			{view === "students" && <StudentResultList form={form} results={results} />}
			{view === "table" && <ResultsTable form={form} results={results} />}
		</>
	)
}

/** The teacher's view of a published form. */
export function FormResults({ correspondenceId }: { correspondenceId: string }): ReactNode {
	const { className } = useCurrentClass()
	const form = useCorrespondence(correspondenceId)
	const results = useStudentResults(correspondenceId)
	return (
		<Screen
			title="Results"
			subtitle={form.data?.title ?? className}
			action={
				form.data &&
				results.data && (
					<Row gap="xs">
						<FormMenuButton
							form={form.data}
							canDelete={results.data.every(({ response, removalLabel }) => !response && !removalLabel)}
						/>
						<ResultsExportButton form={form.data} results={results.data} />
					</Row>
				)
			}
		>
			<ResultView result={form}>
				{(data) => (
					<PageScroll>
						{results.data ? (
							<ResultViews form={data} results={results.data} />
						) : (
							<PendingState failure={results.failure} />
						)}
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
