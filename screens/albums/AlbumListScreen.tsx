import type { ReactNode } from "react"
import { Screen } from "../../components/ui"

export function AlbumListScreen(): ReactNode {
	return <Screen title="Album">{null}</Screen>
}
