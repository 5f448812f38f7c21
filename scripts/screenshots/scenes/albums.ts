import { range } from "es-toolkit"
import type { Page } from "playwright-core"
import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import { drawSchoolScene } from "../../../dev/seed/illustrations/schoolScenes"
import { createSamplePhoto } from "../../../dev/seed/sampleFiles"
import type { Scene } from "../scene"

const { teacher, parent } = demoAccounts
const LIST_PATH = "/classes/class-3-2/albums"
const ALBUM_PATH = `${LIST_PATH}/sports-day`

async function selectTwoPhotos(page: Page): Promise<void> {
	await page.getByRole("button", { name: "Select" }).click()
	for (const name of ["Photo 2", "Photo 4"]) await page.getByRole("checkbox", { name }).click()
}

/** Offline, so that the photos stay queued and the demo album is unchanged for the other scenes. */
async function queuePhotosOffline(page: Page): Promise<void> {
	const photos = await Promise.all(
		range(4).map((index) => createSamplePhoto(`IMG_204${index}.jpg`, drawSchoolScene("garden", index))),
	)
	const files = [...photos, { name: "IMG_2049.jpg", content: Buffer.from("not an image") }]
	await page.context().setOffline(true)
	const chooser = page.waitForEvent("filechooser")
	await page.getByRole("button", { name: "Add photos" }).click()
	await (
		await chooser
	).setFiles(files.map(({ name, content }) => ({ name, mimeType: "image/jpeg", buffer: content })))
	await page.getByText("1 photo couldn't be added").waitFor()
}

export const albumScenes: Scene[] = [
	{ name: "albums-teacher-list", account: teacher, path: LIST_PATH },
	{ name: "albums-teacher-create", account: teacher, path: `${LIST_PATH}/new` },
	{ name: "albums-teacher-photos", account: teacher, path: ALBUM_PATH },
	{
		name: "albums-teacher-upload",
		account: teacher,
		path: `${LIST_PATH}/garden-day`,
		prepare: queuePhotosOffline,
	},
	{ name: "albums-teacher-select", account: teacher, path: ALBUM_PATH, prepare: selectTwoPhotos },
	{ name: "albums-parent-photos", account: parent, path: ALBUM_PATH },
	{
		name: "albums-parent-viewer",
		account: parent,
		path: ALBUM_PATH,
		prepare: (page) => page.getByRole("button", { name: "Photo 3" }).click(),
	},
]
