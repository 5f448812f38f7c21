import { orderBy } from "es-toolkit/array/orderBy"
import { useMemo } from "react"
import type { Photo, PhotoUpload } from "../../domain/albums/photo"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePagedSubscription, type PagedResult } from "../../hooks/usePagedSubscription"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { albumPhotosSubscription } from "../../services/albums/albumSubscriptions"
import { photoUploadWrite } from "../../services/albums/outboxWrites"

/** Holds a full batch, in whole rows. */
const PHOTO_PAGE_SIZE = 51

export interface AlbumPhoto extends Pick<Photo, "id" | "sortKey" | "attachment"> {
	/** Set until the server has acknowledged the photo. */
	upload?: OutboxItem<PhotoUpload>
}

/** The album's photos in display order, including those that this device is still uploading. */
export function useAlbumPhotos(albumId: string): PagedResult<AlbumPhoto> {
	const { classId } = useCurrentClass()
	const page = usePagedSubscription(albumPhotosSubscription, { classId, albumId }, PHOTO_PAGE_SIZE)
	const savedPhotos = page.data
	const uploads = usePendingWrites(photoUploadWrite, classId, savedPhotos?.map((photo) => photo.id) ?? [])
	const data = useMemo(() => {
		const pendingPhotos = uploads
			.filter((upload) => upload.payload.albumId === albumId)
			.map((upload) => (upload.status === "sent" ? upload.payload : { ...upload.payload, upload }))
		if (!savedPhotos && pendingPhotos.length === 0) return undefined
		return orderBy<AlbumPhoto>([...pendingPhotos, ...(savedPhotos ?? [])], ["sortKey"], ["desc"])
	}, [albumId, savedPhotos, uploads])
	return { ...page, data }
}

/** The class's photos that this device has not finished uploading. */
export function useUnsentPhotos(): OutboxItem<PhotoUpload>[] {
	return usePendingWrites(photoUploadWrite, useCurrentClass().classId, []).filter(
		(upload) => upload.status !== "sent",
	)
}
