import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { WaveFile } from "wavefile"
import { createTone } from "../../dev/fakes/tone"
import { mediaFileSchema } from "../../domain/media/mediaFile"
import { readDocument } from "../../functions/src/documents"
import { readFileContent } from "../../functions/src/media/fileContent"
import { mediaFiles } from "../../functions/src/media/mediaFiles"
import { openAppPage, waitForContent } from "../../scripts/browser/appPage"
import { launchChromium } from "../../scripts/browser/chromium"
import { serveWebApp } from "../../scripts/browser/webApp"
import { createTestThread, readCalls } from "../support/threadFixtures"
import { waitUntil } from "../support/waitUntil"
import { measureToneAmplitudes } from "./support/toneAnalysis"

const TEACHER_TONE_HZ = 440
const PARENT_TONE_HZ = 1130
/** The microphones' tones have an amplitude of 8,000, which noise suppression reduces. */
const MIN_AUDIBLE_AMPLITUDE = 100
const RECORDING_DURATION_SEC = 3
const SETUP_TIMEOUT_MS = 300_000

const browsers = []
let server, temporaryDirectory, scope, teacherPage, parentPage

/** Chromium takes one microphone file for each process, so each side has its own browser. */
async function openPageWithTone(account, path, frequencyHz) {
	const wave = new WaveFile()
	wave.fromScratch(1, 48_000, "16", createTone(frequencyHz, 1, 48_000))
	const tonePath = join(temporaryDirectory, `${frequencyHz}.wav`)
	writeFileSync(tonePath, wave.toBuffer())
	const browser = await launchChromium([
		"--use-fake-device-for-media-stream",
		`--use-file-for-fake-audio-capture=${tonePath}`,
		"--allow-loopback-in-peer-connection",
	])
	browsers.push(browser)
	const page = await openAppPage(browser, server.url, account, { permissions: ["microphone"] })
	await page.goto(path)
	await waitForContent(page)
	return page
}

async function readCallSeconds() {
	const [minutes, seconds] = (await teacherPage.getByText(/^Connected/).textContent())
		.match(/\d+/g)
		.map(Number)
	return minutes * 60 + seconds
}

/** Starts a recording and resolves when the call's clock has advanced by RECORDING_DURATION_SEC. */
async function recordAudio() {
	await teacherPage.getByRole("switch", { name: "Record", checked: false }).click()
	for (const page of [teacherPage, parentPage]) await page.getByText("This call is being recorded").waitFor()
	const endSeconds = (await readCallSeconds()) + RECORDING_DURATION_SEC
	await waitUntil(async () => expect(await readCallSeconds()).toBeGreaterThanOrEqual(endSeconds))
}

/** For how long a tone is audible in one of the call's saved recordings. */
async function measureToneSeconds(recordingIndex, frequencyHz) {
	const fileId = await waitUntil(async () => {
		const recording = (await readCalls(scope))[0].recordings[recordingIndex]
		expect(recording.trackCount).toBe(2)
		return recording.fileId
	})
	const content = await readFileContent(await readDocument(mediaFileSchema, mediaFiles.doc(fileId)))
	const amplitudes = measureToneAmplitudes(new WaveFile(content).getSamples(), frequencyHz)
	return amplitudes.filter((amplitude) => amplitude >= MIN_AUDIBLE_AMPLITUDE).length / 10
}

/** One call with two recordings. The parent is muted throughout the first, and reloads during the second. */
async function runRecordedCall() {
	const fixture = await createTestThread()
	scope = fixture.scope
	teacherPage = await openPageWithTone(fixture.teacher, fixture.path, TEACHER_TONE_HZ)
	parentPage = await openPageWithTone(fixture.parent, fixture.path, PARENT_TONE_HZ)

	await teacherPage.getByRole("button", { name: "Call Sora Kim" }).click()
	// A key that is pressed as the call arrives must not decline it.
	await parentPage.locator('[role="dialog"] :focus').waitFor()
	await parentPage.keyboard.press("Space")
	await parentPage.getByRole("button", { name: "Accept" }).click()
	await parentPage.getByRole("switch", { name: "Mute" }).click()
	await recordAudio()
	await parentPage.getByRole("switch", { name: "Record" }).click()
	await teacherPage.getByText("This call is being recorded").waitFor({ state: "hidden" })
	await parentPage.getByRole("switch", { name: "Mute" }).click()
	await recordAudio()
	await parentPage.reload()
	await teacherPage.getByRole("button", { name: "End call" }).click()
}

beforeAll(async () => {
	temporaryDirectory = mkdtempSync(join(tmpdir(), "bellpost-tones-"))
	server = await serveWebApp()
	await runRecordedCall()
}, SETUP_TIMEOUT_MS)

afterAll(async () => {
	await Promise.all(browsers.map((browser) => browser.close()))
	server.close()
	rmSync(temporaryDirectory, { recursive: true })
})

it("saves nothing of a muted side", async () => {
	expect(await measureToneSeconds(0, TEACHER_TONE_HZ)).toBeGreaterThanOrEqual(0.5)
	expect(await measureToneSeconds(0, PARENT_TONE_HZ)).toBe(0)
})

it.each([
	["teacher", TEACHER_TONE_HZ],
	["parent", PARENT_TONE_HZ],
])("saves the %s's tone while neither side is muted", async (_role, frequencyHz) => {
	expect(await measureToneSeconds(1, frequencyHz)).toBeGreaterThanOrEqual(0.5)
})

it("plays a recording from the thread", async () => {
	await waitUntil(async () => expect(await parentPage.getByText(/uploaded|Recording now/).count()).toBe(0))

	await parentPage.getByRole("button", { name: "Play recording" }).first().click()

	await waitUntil(async () =>
		expect(await parentPage.getByRole("button", { name: "Pause recording" }).count()).toBe(1),
	)
})
