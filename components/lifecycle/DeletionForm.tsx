import { partition } from "es-toolkit/array/partition"
import type { ReactNode } from "react"
import type { Membership } from "../../domain/classes/membership"
import { formatCount } from "../../helpers/formatText"
import { useOperation } from "../../hooks/useOperation"
import { useSession } from "../../hooks/useSession"
import { useSheets } from "../../hooks/useSheets"
import { useAppDispatch } from "../../hooks/useStore"
import { showFailureToast, showToast } from "../../lib/toast"
import { endSession } from "../../services/auth/session"
import { requestAccountDeletion } from "../../services/lifecycle/lifecycleOperations"
import { Banner, FormBody, GroupTitle, OnlineButton } from "../ui"
import { OutcomeCard } from "./OutcomeCard"
import { DELETION_OUTCOMES } from "./outcomes"
import { TaughtClassList } from "./TaughtClassList"

export function DeletionForm({ memberships }: { memberships: Membership[] }): ReactNode {
	const dispatch = useAppDispatch()
	const { role } = useSession()
	const { showConfirmation } = useSheets()
	const deletion = useOperation(requestAccountDeletion, {
		isFailureInline: true,
		onSuccess() {
			showToast("Your data is hidden and will be erased within 30 days")
			dispatch(endSession()).catch(showFailureToast)
		},
	})
	const [archivedClasses, activeClasses] = partition(
		memberships.filter((membership) => membership.role === "teacher"),
		(membership) => membership.isClassArchived,
	)

	function handlePress(): void {
		const loss =
			archivedClasses.length > 0
				? `Your account and ${formatCount(archivedClasses.length, "archived class", "archived classes")}`
				: "Your account and everything in it"
		showConfirmation({
			title: "Delete your data?",
			message: `${loss} will be erased. This can't be undone.`,
			confirmLabel: "Delete for good",
			cancelLabel: "Keep my account",
			isDestructive: true,
			onConfirm: () => deletion.run({}),
		})
	}

	return (
		<FormBody
			failure={deletion.failure}
			footer={
				<OnlineButton
					label="Delete my data"
					variant="danger"
					offlineAction="delete your data"
					isDisabled={activeClasses.length > 0}
					isLoading={deletion.isPending}
					onPress={handlePress}
				/>
			}
		>
			{activeClasses.length > 0 ? (
				<>
					<Banner
						title="First, transfer or archive each class"
						message="A transferred class carries on with its new teacher. An archived class is erased with your account."
					/>
					<TaughtClassList memberships={activeClasses} />
				</>
			) : (
				<Banner
					tone="blue"
					icon="time"
					title="Hidden at once, erased within 30 days"
					message="You'll be signed out on every device, and this can't be undone."
				/>
			)}
			{archivedClasses.length > 0 && (
				<>
					<GroupTitle title="Erased with your account" />
					<TaughtClassList memberships={archivedClasses} />
				</>
			)}
			{DELETION_OUTCOMES[role].map((outcome) => (
				<OutcomeCard key={outcome.title} {...outcome} />
			))}
		</FormBody>
	)
}
