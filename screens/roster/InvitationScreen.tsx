import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { InviteCodeText } from "../../components/classes/InviteCodeText"
import { QrCode } from "../../components/classes/QrCode"
import { useClassInvite } from "../../components/classes/useClassInvite"
import { useInviteActions } from "../../components/classes/useInviteActions"
import {
	Button,
	Card,
	Column,
	EmptyState,
	PageScroll,
	PendingState,
	Screen,
	Tag,
	Text,
} from "../../components/ui"
import { buildJoinUrl, INVITE_CODE_LIFETIME_DAYS } from "../../domain/classes/inviteCode"
import type { ClassScope } from "../../domain/schemas"
import { formatExpiryDate } from "../../helpers/invitation"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useDependencies } from "../../hooks/useDependencies"
import { useSheets } from "../../hooks/useSheets"

export function InvitationScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const { webAppUrl } = useDependencies()
	const { showConfirmation } = useSheets()
	const { classId, className, schoolClass } = useCurrentClass()
	const { data: invite, failure, isExpired } = useClassInvite(classId)
	const { shareInvite, printInvite, renewInvite, isRenewing } = useInviteActions()

	function handleRenew(): void {
		showConfirmation({
			title: "Get a new code?",
			message:
				"The current code, and invitations that you have sent or printed, will stop working. Parents who have joined stay in the class.",
			confirmLabel: "Replace code",
			onConfirm: () => renewInvite(invite),
		})
	}

	return (
		<Screen title="Invite parents" subtitle={className}>
			<PageScroll>
				{invite === undefined && <PendingState failure={failure} />}
				{isExpired && (
					<EmptyState
						icon="key"
						title="The invite code has expired"
						message={`A code works for ${INVITE_CODE_LIFETIME_DAYS} days. Parents who have joined stay in the class.`}
						action={{ label: "Get a new code", isLoading: isRenewing, onPress: () => renewInvite(invite) }}
					/>
				)}
				{invite && !isExpired && (
					<>
						<Card>
							<Column gap="xs" align="center">
								<Text color="secondaryText" isCentered>
									Parents scan this or enter the code, then pick their child.
								</Text>
								<QrCode text={buildJoinUrl(webAppUrl, invite.code)} label="QR code that opens Join class" />
								<InviteCodeText code={invite.code} />
								<Tag label={`Expires ${formatExpiryDate({ schoolClass, invite })}`} icon="time" />
							</Column>
						</Card>
						<Button label="Print invitation" icon="print" onPress={() => printInvite(invite)} />
						<Button
							label="Share code and link"
							icon="share-outline"
							variant="secondary"
							onPress={() => shareInvite(invite)}
						/>
						<Button
							label="Get a new code"
							icon="refresh"
							variant="text"
							isLoading={isRenewing}
							onPress={handleRenew}
						/>
					</>
				)}
			</PageScroll>
		</Screen>
	)
}
