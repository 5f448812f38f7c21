import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { PhotoLightbox } from "../media/PhotoLightbox"
import { IconButton } from "../ui"
import type { AlbumPhoto } from "./useAlbumPhotos"
import { usePhotoRemoval } from "./usePhotoRemoval"

function RemovePhotoButton({ photoId }: { photoId: string }): ReactNode {
	const { isPending, confirmRemoval } = usePhotoRemoval()
	return (
		<IconButton
			icon="trash-outline"
			label="Remove photo"
			color="inverseText"
			isDisabled={isPending}
			onPress={() => confirmRemoval([photoId])}
		/>
	)
}

interface AlbumLightboxProps {
	photos: AlbumPhoto[]
	initialPhotoId: string
	onClose: () => void
}

export function AlbumLightbox({ photos, initialPhotoId, onClose }: AlbumLightboxProps): ReactNode {
	const { canEdit } = useCurrentClass()
	return (
		<PhotoLightbox
			photos={photos.map((photo) => photo.attachment)}
			initialIndex={photos.findIndex((photo) => photo.id === initialPhotoId)}
			renderAction={(index) => canEdit && photos[index] && <RemovePhotoButton photoId={photos[index].id} />}
			onClose={onClose}
		/>
	)
}
