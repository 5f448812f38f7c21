import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { getFailureMessage } from "../../domain/failures"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useAppDispatch } from "../../hooks/useStore"
import { restartFailedListeners } from "../../services/subscriptions/subscription"
import { Button, Icon, ListCard, ListRow, Row, Text } from "../ui"
import { InviteCodeText } from "./InviteCodeText"
import { useClassInvite } from "./useClassInvite"
import { useInviteActions } from "./useInviteActions"

export function InviteCodeCard(): ReactNode {
	const navigation = useNavigation()
	const dispatch = useAppDispatch()
	const { classId } = useCurrentClass()
	const { data: invite, failure, isExpired } = useClassInvite(classId)
	const { shareInvite, renewInvite, isRenewing } = useInviteActions()
	const activeInvite = isExpired ? null : invite

	return (
		<ListCard>
			<Row gap="sm" justify="space-between" canWrap style={styles.codeRow}>
				<View style={styles.code}>
					<Text variant="caption" color="secondaryText">
						Invite code
					</Text>
					{activeInvite && <InviteCodeText code={activeInvite.code} />}
					{isExpired && (
						<Text variant="title" color="secondaryText">
							Expired
						</Text>
					)}
					{failure && <Text variant="detail">{getFailureMessage(failure)}</Text>}
				</View>
				{invite === undefined && !failure && (
					<ActivityIndicator aria-label="Loading" color={theme.colors.primary} />
				)}
				{failure && failure.reason !== "offline" && (
					<Button
						label="Try again"
						variant="secondary"
						isCompact
						onPress={() => dispatch(restartFailedListeners())}
					/>
				)}
				{activeInvite && (
					<Button
						label="Share"
						accessibilityLabel="Share invite code"
						icon="share-outline"
						isCompact
						onPress={() => shareInvite(activeInvite)}
					/>
				)}
				{isExpired && (
					<Button
						label="New code"
						icon="refresh"
						isCompact
						isLoading={isRenewing}
						onPress={() => renewInvite(invite)}
					/>
				)}
			</Row>
			{activeInvite && (
				<ListRow
					title="Printable invitation"
					leading={<Icon name="qr-code-outline" size={22} />}
					onPress={() => navigation.navigate("Invitation", { classId })}
				/>
			)}
		</ListCard>
	)
}

const styles = StyleSheet.create({
	codeRow: { paddingVertical: theme.spacing.lg },
	code: { flexShrink: 1 },
})
