import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { RestoreClassCard } from "../../components/lifecycle/RestoreClassCard"
import { TransferOffer } from "../../components/lifecycle/TransferOffer"
import { PageScroll, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function ClassTransferScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const { canEdit, className } = useCurrentClass()
	return (
		<Screen title="Transfer class" subtitle={className}>
			{canEdit ? (
				<TransferOffer />
			) : (
				<PageScroll>
					<RestoreClassCard />
				</PageScroll>
			)}
		</Screen>
	)
}
