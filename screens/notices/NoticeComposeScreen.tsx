import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeComposer } from "../../components/notices/NoticeComposer"
import type { ClassScope } from "../../domain/schemas"

export function NoticeComposeScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	return <NoticeComposer draft={null} />
}
