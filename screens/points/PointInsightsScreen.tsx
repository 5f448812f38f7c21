import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ReasonChart } from "../../components/points/ReasonChart"
import { RecognitionCard } from "../../components/points/RecognitionCard"
import { useClassPoints } from "../../components/points/useClassPoints"
import { WeeklyPointsChart } from "../../components/points/WeeklyPointsChart"
import { Card, EmptyPage, PageScroll, ResultView, Screen, Text } from "../../components/ui"
import { buildEmptyStudentSummary, mergeSummaries } from "../../domain/points/pointSummary"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult, useSubscription } from "../../hooks/useSubscription"
import { pointSummariesSubscription } from "../../services/points/pointSubscriptions"

export function PointInsightsScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit } = useCurrentClass()
	const roster = useStudents()
	const students = roster.data ?? []
	const points = useClassPoints()
	const summaries = useSubscription(pointSummariesSubscription, { classId })
	const sources = [roster, points.summary, summaries]
	const activeSummaries = students.map(
		({ id }) => summaries.data?.find(({ studentId }) => studentId === id) ?? buildEmptyStudentSummary(id),
	)
	const classSummary = mergeSummaries(activeSummaries.map(points.applyOutbox))
	const isLoaded = sources.every((source) => source.data !== undefined)

	return (
		<Screen title="Insights" subtitle={className}>
			<ResultView result={deriveResult(sources, isLoaded ? classSummary : undefined)}>
				{(summary) =>
					summary.weeks.length === 0 ? (
						<EmptyPage
							icon="bar-chart"
							tone="success"
							title="No points yet"
							message="Give some points to see the class's weeks and reasons."
							action={
								canEdit
									? {
											label: "Give points",
											onPress: () => navigation.navigate("Points", { classId }, { pop: true }),
										}
									: undefined
							}
						/>
					) : (
						<PageScroll>
							<RecognitionCard
								unrecognizedStudents={students.filter(({ id }) => points.getTotals(id)?.earnedThisWeek === 0)}
								studentCount={students.length}
							/>
							<Card>
								<Text role="heading" variant="heading">
									Points by week
								</Text>
								<WeeklyPointsChart summary={summary} />
							</Card>
							<Card>
								<Text role="heading" variant="heading">
									Points by reason
								</Text>
								<ReasonChart summary={summary} />
							</Card>
						</PageScroll>
					)
				}
			</ResultView>
		</Screen>
	)
}
