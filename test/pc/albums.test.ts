import { readFileSync } from "node:fs"
import { join } from "node:path"
import sharp from "sharp"
import { seedAlbum, seedPhotos } from "../../dev/seed/builders/albums"
import { drawSchoolScene } from "../../dev/seed/illustrations/schoolScenes"
import { createSamplePhoto } from "../../dev/seed/sampleFiles"
import { createTestClass } from "../support/fixtures"
import { waitUntil } from "../support/waitUntil"
import { openPageAs } from "./support/appPages"

const RED = [1, 0, 0]
const BLUE = [0, 0, 1]
const WHITE = [1, 1, 1]

/** A 3200 × 1600 image whose left half is red and whose right half is `rightFill`. */
function drawHalves(rightFill) {
	const shapes = `<rect width="1600" height="1600" fill="red"/><rect x="1600" width="1600" height="1600" fill="${rightFill}"/>`
	return sharp(
		Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="3200" height="1600">${shapes}</svg>`),
	)
}

/** Adds `file` to an album through the app and returns the bytes that Save then downloads. */
async function uploadAndDownload(file) {
	const { classId, teacher } = await createTestClass()
	const page = await openPageAs(teacher)
	await page.goto(`/classes/${classId}/albums/${await seedAlbum(classId)}`)
	const [chooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		page.getByRole("button", { name: "Add photos" }).click(),
	])
	await chooser.setFiles(file)
	await page.getByRole("button", { name: "Photo 1" }).click()
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		page.getByRole("button", { name: "Save photo" }).click(),
	])
	return readFileSync(await download.path())
}

/** Corner colors have each channel rounded to 0 or 1. */
async function inspectImage(content) {
	const { format, width, height, exif, xmp } = await sharp(content).metadata()
	const pixels = await sharp(content).raw().toBuffer()
	const roundColor = (pixel) => [...pixel].map((channel) => Math.round(channel / 255))
	return {
		format,
		width,
		height,
		hasMetadata: Boolean(exif ?? xmp),
		topLeft: roundColor(pixels.subarray(0, 3)),
		bottomRight: roundColor(pixels.subarray(-3)),
	}
}

describe("uploads", () => {
	const UPRIGHT_JPEG = { format: "jpeg", hasMetadata: false, topLeft: RED, bottomRight: BLUE }

	it("turns a rotated JPEG upright and removes its GPS data", async () => {
		const gps = { GPSLatitudeRef: "N", GPSLatitude: "37/1 33/1 0/1" }
		const buffer = await drawHalves("blue")
			.withMetadata({ orientation: 6 })
			.withExifMerge({ IFD3: gps })
			.jpeg()
			.toBuffer()

		const content = await uploadAndDownload({ name: "IMG_1.jpg", mimeType: "image/jpeg", buffer })

		expect(await inspectImage(content)).toEqual({ ...UPRIGHT_JPEG, width: 800, height: 1600 })
	})

	// The fixture is the same image, rotation and GPS data at 256 × 128. It is a file because sharp has no HEVC.
	it("converts a rotated HEIC to an upright JPEG without its GPS data", async () => {
		const buffer = readFileSync(join(__dirname, "fixtures/rotated.heic"))

		const content = await uploadAndDownload({ name: "IMG_2.HEIC", mimeType: "image/heic", buffer })

		expect(await inspectImage(content)).toEqual({ ...UPRIGHT_JPEG, width: 128, height: 256 })
	})

	it("converts a transparent PNG to a JPEG on white", async () => {
		const buffer = await drawHalves("none").png().toBuffer()

		const content = await uploadAndDownload({ name: "Drawing.png", mimeType: "image/png", buffer })

		expect(await inspectImage(content)).toEqual({
			...UPRIGHT_JPEG,
			width: 1600,
			height: 800,
			bottomRight: WHITE,
		})
	})

	it("uploads every photo of a batch whose compression a reload interrupted", async () => {
		const { classId, teacher } = await createTestClass()
		const page = await openPageAs(teacher)
		await page.goto(`/classes/${classId}/albums/${await seedAlbum(classId)}`)
		const buffer = await drawHalves("blue").jpeg().toBuffer()
		await page.evaluate("window.createImageBitmap = () => new Promise(() => { window.isDecoding = true }); 0")
		const [chooser] = await Promise.all([
			page.waitForEvent("filechooser"),
			page.getByRole("button", { name: "Add photos" }).click(),
		])
		await chooser.setFiles(["A.jpg", "B.jpg"].map((name) => ({ name, mimeType: "image/jpeg", buffer })))
		await page.waitForFunction("window.isDecoding")

		await page.reload()

		await waitUntil(async () => expect(await page.getByText(/· 2 photos$/).count()).toBe(1))
	})
})

describe("viewing", () => {
	let parent, albumPath, page

	beforeAll(async () => {
		const fixture = await createTestClass()
		const albumId = await seedAlbum(fixture.classId)
		const photo = await createSamplePhoto("Relay.jpg", drawSchoolScene("field", 0))
		await seedPhotos(fixture.classId, albumId, fixture.teacher.id, Array(12).fill(photo))
		parent = fixture.parent
		albumPath = `/classes/${fixture.classId}/albums/${albumId}`
	})

	beforeEach(async () => {
		page = await openPageAs(parent)
		await page.goto(albumPath)
	})

	async function openViewer() {
		await page.getByRole("button", { name: "Photo 3" }).click()
		// The shown photo and its two neighbors each have a thumbnail and a full image.
		await page.getByRole("dialog").locator("img").nth(5).waitFor({ state: "attached" })
	}

	/** Each move has a set time, because the viewer takes its direction from the velocity, which a delay zeroes. */
	async function dragPointer(deltaX, deltaY) {
		const devTools = await page.context().newCDPSession(page)
		await page.mouse.move(350, 400)
		await page.mouse.down()
		const startSec = Date.now() / 1000
		for (let step = 1; step <= 30; step++) {
			await devTools.send("Input.dispatchMouseEvent", {
				type: "mouseMoved",
				button: "left",
				x: 350 + (deltaX * step) / 30,
				y: 400 + (deltaY * step) / 30,
				timestamp: startSec + step / 100,
			})
		}
		await page.mouse.move(350 + deltaX, 400 + deltaY)
		await page.mouse.up()
	}

	it("pages on a horizontal drag", async () => {
		await openViewer()

		await dragPointer(-300, 0)

		await waitUntil(async () => expect(await page.getByRole("dialog").innerText()).toContain("4 of 12"))
	})

	it("closes on a vertical drag", async () => {
		await openViewer()

		await dragPointer(0, 200)

		await waitUntil(async () => expect(await page.getByRole("dialog").count()).toBe(0))
	})

	it("zooms to three times the screen's width on a double tap", async () => {
		await openViewer()

		await page.mouse.dblclick(195, 420)

		const image = page.getByRole("dialog").locator("img").nth(3)
		await waitUntil(async () => expect(Math.round((await image.boundingBox()).width)).toBe(1170))
	})

	it("downloads every photo of a selection", async () => {
		const downloadNames = []
		page.on("download", (download) => downloadNames.push(download.suggestedFilename()))

		for (const name of ["Select", "Select all", "Save 12 photos"])
			await page.getByRole("button", { name }).click()

		await waitUntil(() => expect(downloadNames).toEqual(Array(12).fill("Relay.jpg")))
	})
})
