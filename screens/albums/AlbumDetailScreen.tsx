import type { StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { AlbumMenuButton } from "../../components/albums/AlbumMenuButton"
import { AlbumPhotoGrid } from "../../components/albums/AlbumPhotoGrid"
import { useUnsentPhotos } from "../../components/albums/useAlbumPhotos"
import { usePhotoBatch } from "../../components/albums/usePhotoBatch"
import { Button, ResultView, Screen } from "../../components/ui"
import type { AlbumScope } from "../../domain/albums/album"
import { logError } from "../../helpers/logError"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSession } from "../../hooks/useSession"
import { useSubscription } from "../../hooks/useSubscription"
import { deleteAlbum } from "../../services/albums/albumOperations"
import { albumSubscription } from "../../services/albums/albumSubscriptions"
import { deleteOriginals } from "../../services/media/originals"

export function AlbumDetailScreen({ route }: StaticScreenProps<AlbumScope>): ReactNode {
	const { classId, albumId } = route.params
	const { context, outbox } = useSession()
	const { className, canEdit } = useCurrentClass()
	const closeScreen = useCloseScreen()
	const [selectedIds, setSelectedIds] = useState<string[] | null>(null)
	const batch = usePhotoBatch(albumId)
	const uploads = useUnsentPhotos().filter((upload) => upload.payload.albumId === albumId)
	const { data, failure } = useSubscription(albumSubscription, { classId, albumId })
	const deletion = useOperation(deleteAlbum, {
		onSuccess() {
			deleteOriginals(context, { kind: "album", classId, albumId }).catch(logError)
			for (const upload of uploads) outbox.discardItem(upload.id).catch(logError)
			closeScreen("Album deleted")
		},
	})
	// The listener reports a deletion before the server has accepted it.
	const album = deletion.isPending ? undefined : data

	const teacherActions = canEdit && album && (
		<>
			<AlbumMenuButton album={album} onDelete={() => deletion.run({ classId, albumId })} />
			<Button
				label="Add"
				accessibilityLabel="Add photos"
				icon="add"
				isCompact
				isLoading={batch.preparation !== null}
				onPress={batch.addPhotos}
			/>
		</>
	)

	return (
		<Screen
			title={selectedIds ? "Select photos" : "Album"}
			subtitle={className}
			action={
				selectedIds ? (
					<Button label="Cancel" variant="text" isCompact onPress={() => setSelectedIds(null)} />
				) : (
					teacherActions
				)
			}
		>
			<ResultView result={{ data: album, failure }}>
				{(loadedAlbum) => (
					<AlbumPhotoGrid
						album={loadedAlbum}
						batch={batch}
						selectedIds={selectedIds}
						onSelectionChange={setSelectedIds}
					/>
				)}
			</ResultView>
		</Screen>
	)
}
