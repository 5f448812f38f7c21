import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Question } from "../../../domain/correspondence/correspondence"
import { getAnswerValues } from "../../../domain/correspondence/response"
import { DECLINED_COURSES_LABEL, DECLINED_SLOT_LABEL } from "../../../domain/correspondence/results"
import { groupSlotsByDate } from "../../../domain/correspondence/slots"
import { parseWallClock } from "../../../domain/time"
import { findStudentLabels } from "../../../helpers/correspondence/studentResults"
import { formatTime } from "../../../helpers/formatDate"
import { theme } from "../../../helpers/theme"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { Card, Column, Icon, LabeledBar, Row, Text, Touchable } from "../../ui"
import type { ResultsProps } from "./resultsProps"

interface SummaryBarProps {
	label: string
	/** One for each student that the bar counts. */
	entries: string[]
	total: number
	/** Shows the count as "3/12", for a total that is a capacity. */
	isTotalShown?: boolean
	separator?: string
}

/** A bar that expands to the names behind it. */
function SummaryBar({
	label,
	entries,
	total,
	isTotalShown = false,
	separator = ", ",
}: SummaryBarProps): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false)
	const valueText = isTotalShown ? `${entries.length}/${total}` : String(entries.length)
	return (
		<Column>
			<Touchable
				aria-label={`${label}: ${valueText}`}
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
			>
				<Row gap="md" style={styles.bar}>
					<Column isFlexible>
						<LabeledBar label={label} valueText={valueText} fraction={entries.length / total} />
					</Column>
					<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="secondaryText" />
				</Row>
			</Touchable>
			{isExpanded && (
				<Text variant="detail" style={[styles.entries, styles.barEntries]}>
					{entries.join(separator) || "No one"}
				</Text>
			)}
		</Column>
	)
}

function SummaryCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
	return (
		<Card style={styles.card}>
			<Text role="heading" variant="strong">
				{title}
			</Text>
			{children}
		</Card>
	)
}

function TextAnswerList({
	question,
	results,
}: Pick<ResultsProps, "results"> & { question: Question }): ReactNode {
	const answers = results.flatMap(({ student, response }) =>
		response ? getAnswerValues(response, question.id).map((text) => ({ student, text })) : [],
	)
	if (answers.length === 0)
		return (
			<Text variant="detail" color="secondaryText">
				No answers yet
			</Text>
		)
	return answers.map(({ student, text }) => (
		<Column key={student.id} style={styles.entries}>
			<Text variant="label">{student.label}</Text>
			<Text variant="detail" selectable>
				{text}
			</Text>
		</Column>
	))
}

function BookingSummary({ form, results }: ResultsProps): ReactNode {
	const { timeZone } = useCurrentClass()
	const isConsultation = form.type === "consultation"
	const declinedLabels = findStudentLabels(results, (response) => response.isDeclined)
	return (
		<SummaryCard title={isConsultation ? "Times booked" : "Seats taken"}>
			{groupSlotsByDate(form.slots, timeZone).map(({ date, slots }) => (
				<SummaryBar
					key={date}
					label={parseWallClock(date).format("dddd, MMM D")}
					entries={slots.flatMap(({ id, startAt }) =>
						findStudentLabels(results, ({ slotId }) => slotId === id).map(
							(label) => `${formatTime(startAt, timeZone)} · ${label}`,
						),
					)}
					total={slots.length}
					isTotalShown
					separator={"\n"}
				/>
			))}
			{form.courses.map(({ id, name, capacity }) => (
				<SummaryBar
					key={id}
					label={name}
					entries={findStudentLabels(results, ({ courseIds }) => courseIds.includes(id))}
					total={capacity}
					isTotalShown
				/>
			))}
			{declinedLabels.length > 0 && (
				<SummaryBar
					label={isConsultation ? DECLINED_SLOT_LABEL : DECLINED_COURSES_LABEL}
					entries={declinedLabels}
					total={results.length}
				/>
			)}
		</SummaryCard>
	)
}

export function TextAnswers({ form, results }: ResultsProps): ReactNode {
	return form.questions
		.filter(({ kind }) => kind === "text")
		.map((question) => (
			<SummaryCard key={question.id} title={question.prompt}>
				<TextAnswerList question={question} results={results} />
			</SummaryCard>
		))
}

/** The bookings and the choice questions, as bars. */
export function AnswerSummary({ form, results }: ResultsProps): ReactNode {
	const submittedCount = results.filter(({ response }) => response).length
	return (
		<>
			{form.type !== "survey" && <BookingSummary form={form} results={results} />}
			{form.questions
				.filter(({ kind }) => kind !== "text")
				.map((question) => (
					<SummaryCard key={question.id} title={question.prompt}>
						{question.options.map((option) => (
							<SummaryBar
								key={option}
								label={option}
								entries={findStudentLabels(results, (response) =>
									getAnswerValues(response, question.id).includes(option),
								)}
								total={submittedCount}
							/>
						))}
					</SummaryCard>
				))}
		</>
	)
}

const styles = StyleSheet.create({
	card: { gap: theme.spacing.xs },
	bar: { minHeight: theme.touchTargetSize, paddingBottom: theme.spacing.sm },
	entries: {
		marginTop: theme.spacing.xs,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.sm,
		backgroundColor: theme.colors.inset,
	},
	barEntries: { marginTop: 0, marginBottom: theme.spacing.sm },
})
