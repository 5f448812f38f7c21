import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeForm } from "../../components/notices/NoticeForm"
import { Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function NoticeComposeScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const closeScreen = useCloseScreen()
	const { className } = useCurrentClass()
	return (
		<Screen title="New notice" subtitle={className}>
			<NoticeForm notice={null} onSaved={() => closeScreen("Notice published")} />
		</Screen>
	)
}
