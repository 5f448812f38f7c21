import { screen } from "@testing-library/react-native"
import { fillField, pressButton, renderAppAs, restartApp, setIsOnline } from "../support/renderApp"
import { createTestThread, readCalls, readMessageTexts } from "../support/threadFixtures"
import { waitUntil } from "../support/waitUntil"

it("acceptance 9: a message sent offline shows as queued and is delivered when back online", async () => {
	const { classId, teacher, parent, scope, path } = await createTestThread()
	const device = await renderAppAs(parent, `/classes/${classId}/threads`)
	await pressButton(/^Ms. Park, About Minjun/)
	await screen.findByText("Only you and Ms. Park can see this chat.")

	await setIsOnline(device, false)
	await fillField("Message", "He'll be late tomorrow")
	await pressButton("Send")
	expect(await screen.findByText("Queued")).toBeOnTheScreen()

	await restartApp(device, path)
	expect(await screen.findByText("Queued")).toBeOnTheScreen()
	expect(await readMessageTexts(scope)).toEqual([])

	await setIsOnline(device, true)
	expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen()
	expect(await readMessageTexts(scope)).toEqual(["He'll be late tomorrow"])

	await renderAppAs(teacher, path)
	expect(await screen.findByText("He'll be late tomorrow")).toBeOnTheScreen()
})

it("acceptance 10: a call without the microphone shows the message, and other features still work", async () => {
	const { teacher, scope, path } = await createTestThread()
	const { permissions } = await renderAppAs(teacher, path)
	permissions.deniedNames.add("microphone")

	await pressButton("Call Sora Kim")
	expect(await screen.findByText("Microphone access is off")).toBeOnTheScreen()
	await pressButton("Open settings")
	await waitUntil(() => expect(permissions.openSettings).toHaveBeenCalledWith("microphone"))

	await fillField("Message", "Can we talk at pick-up?")
	await pressButton("Send")
	expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen()
	expect(await readCalls(scope)).toEqual([])
})
