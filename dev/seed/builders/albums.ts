import { range } from "es-toolkit"
import { randomUUID } from "node:crypto"
import type { Album } from "../../../domain/albums/album"
import { getPhotoMediaItem, type Photo } from "../../../domain/albums/photo"
import { getClassCollection } from "../../../functions/src/admin"
import { refreshAlbumSummary } from "../../../functions/src/albums/refreshAlbumSummary"
import { seedAttachment, type AttachmentContent } from "./media"
import { writeDocuments } from "./writeDocuments"

type PhotoFile = Pick<Photo, "id" | "attachment">

/** Writes an empty album and returns its ID. */
export async function seedAlbum(
	classId: string,
	{ id = randomUUID(), createdAt = Date.now(), ...fields }: Partial<Album> = {},
): Promise<string> {
	await getClassCollection(classId, "albums")
		.doc(id)
		.set({ title: "Sports day", date: "2026-10-09", createdAt: new Date(createdAt), ...fields })
	return id
}

async function writePhotos(classId: string, albumId: string, files: PhotoFile[]): Promise<Photo[]> {
	const batchId = randomUUID()
	const uploadedAt = Date.now()
	const photos = files.map((file, index) => ({
		...file,
		albumId,
		batchId,
		sortKey: uploadedAt - index,
		uploadedAt,
	}))
	await writeDocuments(
		photos.map(({ id, ...photo }) => [
			getClassCollection(classId, "photos").doc(id),
			{ ...photo, uploadedAt: new Date(uploadedAt) },
		]),
	)
	await refreshAlbumSummary({ classId, albumId })
	return photos
}

/** Writes one batch of photos, in display order, with their files and the album's summary. */
export async function seedPhotos(
	classId: string,
	albumId: string,
	ownerId: string,
	contents: AttachmentContent[],
): Promise<Photo[]> {
	const files = await Promise.all(
		contents.map(async (content) => {
			const id = randomUUID()
			return { id, attachment: await seedAttachment(getPhotoMediaItem(classId, id), ownerId, content) }
		}),
	)
	return writePhotos(classId, albumId, files)
}

/** Writes any number of photos whose files do not exist, for measurements that read no media. */
export function seedPhotoDocuments(classId: string, albumId: string, photoCount: number): Promise<Photo[]> {
	const files = range(photoCount).map((index): PhotoFile => ({
		id: randomUUID(),
		attachment: {
			fileId: randomUUID(),
			thumbnailFileId: randomUUID(),
			kind: "photo",
			name: `IMG_${index}.jpg`,
			mime: "image/jpeg",
			sizeBytes: 300_000,
			durationSec: null,
		},
	}))
	return writePhotos(classId, albumId, files)
}
