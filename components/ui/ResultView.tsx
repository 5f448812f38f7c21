import { useNavigation } from "@react-navigation/native"
import { range } from "es-toolkit/math/range"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { getFailureMessage, type Failure } from "../../domain/failures"
import { theme } from "../../helpers/theme"
import { useAppDispatch } from "../../hooks/useStore"
import type { QueryResult } from "../../hooks/useSubscription"
import { restartFailedListeners } from "../../services/subscriptions/subscription"
import { Card } from "./Card"
import { EmptyPage, EmptyState } from "./EmptyState"
import { PageScroll } from "./PageScroll"
import { Column } from "./Stack"

const SKELETON_CARD_COUNT = 3

function Skeleton(): ReactNode {
	return (
		<Column gap="md" accessible role="progressbar" aria-label="Loading">
			{range(SKELETON_CARD_COUNT).map((index) => (
				<Card key={index}>
					<View style={[styles.line, styles.titleLine]} />
					<View style={styles.line} />
					<View style={[styles.line, styles.lastLine]} />
				</Card>
			))}
		</Column>
	)
}

interface PendingStateProps {
	failure: Failure | null
	/** For data that does not come from a subscription. */
	onRetry?: () => void
}

/** What stands in for data that has not arrived: a skeleton, or the failure with a retry. */
export function PendingState({ failure, onRetry }: PendingStateProps): ReactNode {
	const dispatch = useAppDispatch()
	if (!failure) return <Skeleton />
	if (failure.reason === "offline") {
		return (
			<EmptyState
				icon="cloud-offline"
				tone="blue"
				title="Not saved on this device yet"
				message="This will load when you're back online."
			/>
		)
	}
	const action = { label: "Try again", onPress: onRetry ?? (() => dispatch(restartFailedListeners())) }
	return (
		<EmptyState
			icon="alert-circle"
			tone="danger"
			title="This didn't load"
			message={getFailureMessage(failure)}
			action={action}
		/>
	)
}

/** A PendingState as a screen's whole body. */
export function PendingPage(props: PendingStateProps): ReactNode {
	return (
		<PageScroll>
			<PendingState {...props} />
		</PageScroll>
	)
}

export function DeletedPage(): ReactNode {
	const navigation = useNavigation()
	return (
		<EmptyPage
			icon="trash"
			tone="blue"
			title="No longer available"
			message="It may have been deleted."
			action={{ label: "Go back", onPress: navigation.goBack }}
		/>
	)
}

interface ResultViewProps<Data> {
	result: Pick<QueryResult<Data | null>, "data" | "failure">
	children: (data: Data) => ReactNode
}

/** A screen's body: `children` once the data is there, otherwise its loading, failed or deleted state. */
export function ResultView<Data>({ result: { data, failure }, children }: ResultViewProps<Data>): ReactNode {
	if (data === undefined) return <PendingPage failure={failure} />
	if (data === null) return <DeletedPage />
	return children(data)
}

const styles = StyleSheet.create({
	line: { height: 12, borderRadius: theme.radius.pill, backgroundColor: theme.colors.neutralTint },
	titleLine: { width: "55%", height: 18 },
	lastLine: { width: "75%" },
})
