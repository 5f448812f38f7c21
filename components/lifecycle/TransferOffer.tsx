import type { ReactNode } from "react"
import { TRANSFER_CODE_LIFETIME_DAYS } from "../../domain/lifecycle/classTransfer"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useDependencies } from "../../hooks/useDependencies"
import { useOperation } from "../../hooks/useOperation"
import { showFailureToast, showToast } from "../../lib/toast"
import { createTransferCode } from "../../services/lifecycle/lifecycleOperations"
import { Banner, Button, FormBody, OnlineButton, PendingPage } from "../ui"
import { OutcomeCard } from "./OutcomeCard"
import { GIVING_TEACHER_OUTCOMES } from "./outcomes"
import { TransferCodeCard } from "./TransferCodeCard"
import { UnsentItemsBanner } from "./UnsentItemsBanner"
import { usePendingTransfer } from "./usePendingTransfer"

/** Explains a transfer to the class's teacher, and creates and shares its code. */
export function TransferOffer(): ReactNode {
	const { classId, className } = useCurrentClass()
	const { sharing } = useDependencies()
	const { data: transfer, failure, isExpired } = usePendingTransfer()
	const creation = useOperation(createTransferCode, { isFailureInline: true })
	if (transfer === undefined) {
		return <PendingPage failure={failure} />
	}

	function shareCode(code: string): void {
		const text = `To take over ${className} in Bellpost, sign in as a teacher, choose “Take over a class” and enter ${code}`
		sharing.shareText(text).then((outcome) => {
			if (outcome === "copied") showToast("Code copied")
		}, showFailureToast)
	}

	const footer = transfer ? (
		<Button label="Share code" icon="share-outline" onPress={() => shareCode(transfer.code)} />
	) : (
		<OnlineButton
			label="Create transfer code"
			offlineAction="create a code"
			isLoading={creation.isPending}
			onPress={() => creation.run({ classId })}
		/>
	)
	return (
		<FormBody failure={transfer ? null : creation.failure} footer={footer}>
			<UnsentItemsBanner />
			{transfer ? (
				<TransferCodeCard {...transfer} />
			) : (
				<Banner
					tone={isExpired ? "warning" : "blue"}
					icon="key"
					title={isExpired ? "Your last code expired unused" : "Nothing changes until they accept"}
					message={`You get a code to give to the new teacher. It works once, for ${TRANSFER_CODE_LIFETIME_DAYS} days, and you can cancel it.`}
				/>
			)}
			{GIVING_TEACHER_OUTCOMES.map((outcome) => (
				<OutcomeCard key={outcome.title} {...outcome} />
			))}
		</FormBody>
	)
}
