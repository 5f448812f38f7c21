import { StackActions, useNavigation, useNavigationState } from "@react-navigation/native"
import type { ReactNode } from "react"
import { DATA_HANDLING_TOPICS } from "../../components/settings/dataHandlingTopics"
import { Button, Card, IconBadge, PageScroll, Row, Screen, Text } from "../../components/ui"

export function DataHandlingScreen(): ReactNode {
	const navigation = useNavigation()
	// A link that is opened while signed out puts no other route under this one.
	const isFirstRoute = useNavigationState((state) => state.routes[0]?.name === "DataHandling")
	const signInButton = (
		<Button label="Sign in" isCompact onPress={() => navigation.dispatch(StackActions.replace("Welcome"))} />
	)
	return (
		<Screen title="Your data" hasBackButton={!isFirstRoute} action={isFirstRoute && signInButton}>
			<PageScroll>
				{DATA_HANDLING_TOPICS.map(({ icon, tone, title, paragraphs }) => (
					<Card key={title}>
						<Row gap="md">
							<IconBadge icon={icon} tone={tone} />
							<Text role="heading" variant="heading">
								{title}
							</Text>
						</Row>
						{paragraphs.map((paragraph) => (
							<Text key={paragraph} color="secondaryText">
								{paragraph}
							</Text>
						))}
					</Card>
				))}
			</PageScroll>
		</Screen>
	)
}
