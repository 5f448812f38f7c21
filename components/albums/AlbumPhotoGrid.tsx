import { compact } from "es-toolkit/array/compact"
import { xor } from "es-toolkit/array/xor"
import { useEffect, useState, type ReactNode } from "react"
import type { Album } from "../../domain/albums/album"
import { MAX_BATCH_PHOTO_COUNT } from "../../domain/albums/photo"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Button, EmptyState, Row } from "../ui"
import { AlbumHeading } from "./AlbumHeading"
import { AlbumLightbox } from "./AlbumLightbox"
import { PhotoBatchBanner } from "./PhotoBatchBanner"
import { PhotoSelectionFooter } from "./PhotoSelectionFooter"
import { PhotoTile } from "./PhotoTile"
import { ResultGrid } from "./ResultGrid"
import { UnconfirmedViewersBanner } from "./UnconfirmedViewersBanner"
import { UploadBanners } from "./UploadBanners"
import { useAlbumPhotos } from "./useAlbumPhotos"
import type { PhotoBatchState } from "./usePhotoBatch"

interface AlbumPhotoGridProps {
	album: Album
	batch: PhotoBatchState
	/** Null outside selection mode. */
	selectedIds: string[] | null
	onSelectionChange: (selectedIds: string[] | null) => void
}

export function AlbumPhotoGrid({
	album,
	batch,
	selectedIds,
	onSelectionChange,
}: AlbumPhotoGridProps): ReactNode {
	const { canEdit } = useCurrentClass()
	const result = useAlbumPhotos(album.id)
	const { data: photos = [], hasMore, loadMore } = result
	const [openPhotoId, setOpenPhotoId] = useState<string | null>(null)
	const savedPhotos = photos.filter((photo) => !photo.upload)
	const selectedPhotos = savedPhotos.filter((photo) => selectedIds?.includes(photo.id))
	const isAllSelected = selectedPhotos.length === savedPhotos.length

	if (openPhotoId !== null && savedPhotos.length === 0) setOpenPhotoId(null)

	// The viewer and "Select all" cover the whole album, not only the pages scrolled so far.
	const isWholeAlbumNeeded = openPhotoId !== null || selectedIds !== null
	useEffect(() => {
		if (isWholeAlbumNeeded && hasMore) loadMore()
	}, [isWholeAlbumNeeded, hasMore, loadMore])

	function togglePhoto(photoId: string): void {
		onSelectionChange(xor(selectedIds ?? [], [photoId]))
	}

	const selectionButton = selectedIds ? (
		<Button
			label={isAllSelected ? "Clear" : "Select all"}
			variant="text"
			isCompact
			isLoading={hasMore && !result.failure}
			onPress={() => onSelectionChange(isAllSelected ? [] : savedPhotos.map((photo) => photo.id))}
		/>
	) : (
		<Button label="Select" variant="text" isCompact onPress={() => onSelectionChange([])} />
	)

	return (
		<>
			<ResultGrid
				result={result}
				columnCount={3}
				gap="xs"
				header={
					<>
						<Row gap="sm">
							<AlbumHeading
								album={album}
								loadedCount={result.isLive && !hasMore ? savedPhotos.length : undefined}
							/>
							{savedPhotos.length > 0 && selectionButton}
						</Row>
						{canEdit && <UnconfirmedViewersBanner />}
						<PhotoBatchBanner batch={batch} />
						{!batch.preparation && <UploadBanners uploads={compact(photos.map((photo) => photo.upload))} />}
					</>
				}
				renderItem={(photo, index) => (
					<PhotoTile
						photo={photo}
						label={`Photo ${index + 1}`}
						isSelected={selectedIds?.includes(photo.id)}
						onPress={() => (selectedIds ? togglePhoto(photo.id) : setOpenPhotoId(photo.id))}
						onLongPress={() => togglePhoto(photo.id)}
					/>
				)}
				empty={
					!batch.preparation && (
						<EmptyState
							icon="images"
							title="No photos yet"
							message={
								canEdit
									? `Choose up to ${MAX_BATCH_PHOTO_COUNT} at a time. Their location data is removed.`
									: "The teacher's photos will appear here."
							}
							action={canEdit ? { label: "Choose photos", onPress: batch.addPhotos } : undefined}
						/>
					)
				}
			/>
			{selectedIds && <PhotoSelectionFooter photos={selectedPhotos} onDone={() => onSelectionChange(null)} />}
			{openPhotoId !== null && (
				<AlbumLightbox
					photos={savedPhotos}
					initialPhotoId={openPhotoId}
					onClose={() => setOpenPhotoId(null)}
				/>
			)}
		</>
	)
}
