import { range } from "es-toolkit"
import { seedMessages } from "../../dev/seed/builders/chat"
import { createFatherThread, createTestThread, readMessageTexts } from "../support/threadFixtures"
import { waitUntil } from "../support/waitUntil"
import { openPageAs } from "./support/appPages"

let page, fixture

beforeEach(async () => {
	fixture = await createTestThread()
	page = await openPageAs(fixture.teacher, {
		viewport: { width: 1280, height: 800 },
		permissions: ["notifications"],
	})
	await page.goto(`/classes/${fixture.classId}/threads`)
})

async function openNewThread(parentName) {
	const { father, fatherScope } = await createFatherThread(fixture, parentName)
	await page.getByRole("button", { name: `${parentName}, Minjun's father` }).click()
	await page.getByText(`Only you and ${parentName} can see this chat.`).waitFor()
	return { parent: father, scope: fatherScope }
}

it("shows the room beside the thread list", async () => {
	await openNewThread("Tom Hale")

	const row = await page.getByRole("button", { name: /^Sora Kim/ }).boundingBox()
	const input = await page.getByRole("textbox", { name: "Message" }).boundingBox()

	expect(input.x).toBeGreaterThan(row.x + row.width)
})

it("sends with Enter and starts a new line with Shift+Enter", async () => {
	const { scope } = await openNewThread("Luc Dubois")

	await page.keyboard.type("First line")
	await page.keyboard.press("Shift+Enter")
	await page.keyboard.type("Second line\nNext message\n")

	await waitUntil(async () =>
		expect(await readMessageTexts(scope)).toEqual(["First line\nSecond line", "Next message"]),
	)
})

it("does not send with the Enter that confirms an IME composition", async () => {
	const { scope } = await openNewThread("Daeho Kim")
	const session = await page.context().newCDPSession(page)

	await session.send("Input.imeSetComposition", { text: "안녕", selectionStart: 2, selectionEnd: 2 })
	await session.send("Input.dispatchKeyEvent", {
		type: "rawKeyDown",
		key: "Enter",
		windowsVirtualKeyCode: 13,
	})
	await session.send("Input.insertText", { text: "안녕하세요" })
	await page.keyboard.press("Enter")

	await waitUntil(async () => expect(await readMessageTexts(scope)).toEqual(["안녕하세요"]))
})

it("raises a browser notification with the chat sound, except for the open thread", async () => {
	const { parent, scope } = await openNewThread("Omar Haddad")
	await page.evaluate(`
		window.shownBodies = []
		window.Notification = class extends Notification {
			constructor(title, options) {
				super(title, options)
				shownBodies.push(options.body)
			}
		}
		undefined`)
	const soundRequest = page.waitForRequest(/sounds\/chat/)

	await seedMessages(scope, [{ senderId: parent.id, text: "Open thread" }])
	await seedMessages(fixture.scope, [{ senderId: fixture.parent.id, text: "Other thread" }])

	await soundRequest
	expect(await page.evaluate("shownBodies")).toEqual(["Other thread"])
})

it("loads older messages when the room is scrolled up", async () => {
	await seedMessages(
		fixture.scope,
		range(31).map((index) => ({ senderId: fixture.teacher.id, text: `Text ${index}` })),
	)
	await page.getByRole("button", { name: /^Sora Kim/ }).click()
	await page.getByText("Text 30", { exact: true }).hover()

	await waitUntil(async () => {
		await page.mouse.wheel(0, -600)
		expect(await page.getByText("Text 0", { exact: true }).count()).toBe(1)
	})
})
