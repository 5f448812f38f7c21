import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { TeacherScreen } from "../../components/classes/TeacherScreen"
import { RestoreClassCard } from "../../components/lifecycle/RestoreClassCard"
import { TransferOffer } from "../../components/lifecycle/TransferOffer"
import { PageScroll } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function ClassTransferScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const { canEdit } = useCurrentClass()
	return (
		<TeacherScreen title="Transfer class">
			{canEdit ? (
				<TransferOffer />
			) : (
				<PageScroll>
					<RestoreClassCard />
				</PageScroll>
			)}
		</TeacherScreen>
	)
}
