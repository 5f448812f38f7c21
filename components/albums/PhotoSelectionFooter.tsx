import type { ReactNode } from "react"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSavePhotos } from "../media/useSavePhotos"
import { Button, Column, Footer, Row } from "../ui"
import type { AlbumPhoto } from "./useAlbumPhotos"
import { usePhotoRemoval } from "./usePhotoRemoval"

function getSaveLabel(photoCount: number, savedCount: number | null): string {
	if (savedCount !== null) return `Saving ${savedCount + 1} of ${photoCount}`
	return photoCount === 0 ? "Save" : `Save ${formatCount(photoCount, "photo")}`
}

interface PhotoSelectionFooterProps {
	photos: AlbumPhoto[]
	onDone: () => void
}

export function PhotoSelectionFooter({ photos, onDone }: PhotoSelectionFooterProps): ReactNode {
	const { canEdit } = useCurrentClass()
	const { savedCount, savePhotos } = useSavePhotos(onDone)
	const removal = usePhotoRemoval(onDone)
	const isEmpty = photos.length === 0
	return (
		<Footer>
			<Row gap="md">
				{canEdit && (
					<Button
						label="Remove"
						variant="neutral"
						isDisabled={isEmpty}
						isLoading={removal.isPending}
						onPress={() => removal.confirmRemoval(photos.map((photo) => photo.id))}
					/>
				)}
				<Column isFlexible>
					<Button
						label={getSaveLabel(photos.length, savedCount)}
						icon="download-outline"
						isDisabled={isEmpty}
						isLoading={savedCount !== null}
						onPress={() => savePhotos(photos.map((photo) => photo.attachment))}
					/>
				</Column>
			</Row>
		</Footer>
	)
}
