import { range } from "es-toolkit"
import { seedAlbum, seedPhotos } from "../../dev/seed/builders/albums"

/** The album "Sports day", whose photos have the content "photo 1", "photo 2" and so on. */
export async function seedTestAlbum(classId, photoCount) {
	const albumId = await seedAlbum(classId)
	const contents = range(1, photoCount + 1).map((number) => ({
		kind: "photo",
		name: `IMG_${number}.jpg`,
		mime: "image/jpeg",
		content: Buffer.from(`photo ${number}`),
		thumbnail: Buffer.from(`thumbnail ${number}`),
	}))
	const photos = await seedPhotos(classId, albumId, "uploader", contents)
	return { albumId, albumPath: `/classes/${classId}/albums/${albumId}`, photos }
}

/** The contents of the files that a test device saved to its photo library. */
export function readSavedPhotos({ sharing, deviceFiles }) {
	return sharing.savePhoto.mock.calls.map(([file]) => String(deviceFiles.getContent(file.uri)))
}
