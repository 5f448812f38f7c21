import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { getThreadLinkPath } from "../../domain/chat/thread"
import { theme } from "../../helpers/theme"
import { useBottomInset } from "../../hooks/useBottomInset"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNotificationSuppression } from "../../hooks/useNotificationSuppression"
import { useIsOnline } from "../../hooks/useStore"
import { PlaceCallButton } from "../calls/PlaceCallButton"
import { Banner, EmptyState, layoutStyles, PageScroll, PendingState, Screen, Text } from "../ui"
import { Composer } from "./Composer"
import { OfficeHoursNotice } from "./OfficeHoursNotice"
import { TimelineList } from "./TimelineList"
import { useHasTwoPanes } from "./useHasTwoPanes"
import { useThreads } from "./useThreads"

export function ThreadRoom({ threadId }: { threadId: string }): ReactNode {
	const { classId, className, isTeacher, membership } = useCurrentClass()
	const hasTwoPanes = useHasTwoPanes()
	const bottomInset = useBottomInset()
	const isOnline = useIsOnline()
	const threads = useThreads()
	const thread = threads.data?.find(({ id }) => id === threadId)
	const scope = { classId, threadId }
	const canWrite = !membership.isClassArchived
	useNotificationSuppression(getThreadLinkPath(scope))

	if (!thread) {
		return (
			<Screen title="Chat" subtitle={className} hasBackButton={!hasTwoPanes} isFullWidth>
				<PageScroll>
					{threads.data && (threads.isLive || !isOnline) ? (
						<EmptyState
							icon="lock-closed"
							tone="blue"
							title="This chat isn't available"
							message="A chat is open only to the class's teacher and a linked parent."
						/>
					) : (
						<PendingState failure={threads.failure} />
					)}
				</PageScroll>
			</Screen>
		)
	}

	const { peer } = thread
	return (
		<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={layoutStyles.fill}>
			<Screen
				title={peer.name}
				subtitle={`${peer.description} · ${className}`}
				action={canWrite && <PlaceCallButton scope={scope} peer={peer} />}
				hasBackButton={!hasTwoPanes}
				isFullWidth
			>
				{isTeacher && thread.linkStatus === "unconfirmed" && (
					<View style={styles.warning}>
						<Banner
							icon="shield"
							title="Not confirmed yet"
							message="Check who this is, and confirm them in the roster, before you share anything private."
						/>
					</View>
				)}
				<TimelineList scope={scope} peer={peer} />
				{canWrite && !isTeacher && <OfficeHoursNotice />}
				<View style={[styles.footer, { paddingBottom: theme.spacing.md + bottomInset }]}>
					{canWrite ? (
						<Composer scope={scope} />
					) : (
						<Text variant="detail" color="secondaryText" isCentered>
							This class is archived, so the chat is read-only.
						</Text>
					)}
				</View>
			</Screen>
		</KeyboardAvoidingView>
	)
}

const styles = StyleSheet.create({
	warning: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.md },
	footer: {
		paddingHorizontal: theme.spacing.lg,
		paddingTop: theme.spacing.md,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
		backgroundColor: theme.colors.surface,
	},
})
