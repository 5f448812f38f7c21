import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { AlbumForm } from "../../components/albums/AlbumForm"
import { ResultView, Screen } from "../../components/ui"
import type { AlbumScope } from "../../domain/albums/album"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useSubscription } from "../../hooks/useSubscription"
import { albumSubscription } from "../../services/albums/albumSubscriptions"

export function AlbumEditScreen({ route }: StaticScreenProps<AlbumScope>): ReactNode {
	const { classId, albumId } = route.params
	const closeScreen = useCloseScreen()
	const { className } = useCurrentClass()
	const album = useInitialResult(useSubscription(albumSubscription, { classId, albumId }))
	return (
		<Screen title="Edit album" subtitle={className}>
			<ResultView result={album}>
				{(data) => <AlbumForm album={data} onSaved={() => closeScreen("Album updated")} />}
			</ResultView>
		</Screen>
	)
}
