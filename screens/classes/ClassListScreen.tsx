import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Card, EmptyState, PageScroll, ResultView, Screen, Text } from "../../components/ui"
import { formatClassName } from "../../domain/classes/schoolClass"
import { useSubscription } from "../../hooks/useSubscription"
import { classSubscription, membershipsSubscription } from "../../services/classes/classSubscriptions"

function ClassCard({ classId }: { classId: string }): ReactNode {
	const navigation = useNavigation()
	const schoolClass = useSubscription(classSubscription, { classId }).data
	if (!schoolClass) return null
	return (
		<Card onPress={() => navigation.navigate("ClassHome", { classId })}>
			<Text variant="heading">{formatClassName(schoolClass.name)}</Text>
		</Card>
	)
}

export function ClassListScreen(): ReactNode {
	const memberships = useSubscription(membershipsSubscription, {})
	return (
		<Screen title="My classes" hasBackButton={false}>
			<ResultView result={memberships}>
				{(data) => (
					<PageScroll>
						{data.length === 0 && (
							<EmptyState icon="school" title="No classes yet" message="Your classes will appear here." />
						)}
						{data.map(({ classId }) => (
							<ClassCard key={classId} classId={classId} />
						))}
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
