import { ListenChannel } from "../../dev/emulators/listenProxy/listenChannel"
import { splitFrames } from "../../dev/emulators/listenProxy/webChannel"

const DOCUMENT_TARGET = { targetId: 2, documents: { documents: ["users/sora"] } }
const QUERY_TARGET = { targetId: 4 }

/** A channel whose client has been told that users/sora does not exist at 09:00:00.500. */
async function openChannel(storedUpdateTime = null) {
	const emulator = {
		readUpdateTime: async () => storedUpdateTime,
		resendDocument: jest.fn(),
		sendListenRequests: jest.fn(),
	}
	const channel = new ListenChannel(emulator)
	const requests = [DOCUMENT_TARGET, QUERY_TARGET].map((addTarget) => ({ database: "db", addTarget }))
	channel.recordRequests({ offset: 0, requests })
	channel.correctResponse({ documentDelete: { document: "users/sora" } })
	channel.correctResponse({
		targetChange: { targetChangeType: "CURRENT", targetIds: [2], readTime: "2027-01-08T09:00:00.500Z" },
	})
	await new Promise(setImmediate)
	return { channel, emulator }
}

it.each([
	["2027-01-08T09:00:00.499999Z", "2027-01-08T09:00:00.500000001Z"],
	["2027-01-08T09:00:00.500001Z", "2027-01-08T09:00:00.500001Z"],
])("sends a creation at %s with the time %s", async (updateTime, expectedTime) => {
	const { channel } = await openChannel()

	const response = channel.correctResponse({
		documentChange: { document: { name: "users/sora", updateTime } },
	})

	expect(response.documentChange.document.updateTime).toBe(expectedTime)
})

it("resends a document that was written while its target was added", async () => {
	const { emulator } = await openChannel("2027-01-08T09:00:00.400Z")

	expect(emulator.resendDocument).toHaveBeenCalledWith("users/sora", true)
})

it("does not resend a document that the client has", async () => {
	const { emulator } = await openChannel()

	expect(emulator.resendDocument).not.toHaveBeenCalled()
})

it("resends a document after another target is denied", async () => {
	const { channel, emulator } = await openChannel()

	channel.correctResponse({
		targetChange: { targetChangeType: "REMOVE", targetIds: [4], cause: { code: 7 } },
	})

	expect(emulator.resendDocument).toHaveBeenCalledWith("users/sora", false)
})

it("removes only the targets that the client has not removed", async () => {
	const { channel, emulator } = await openChannel()
	channel.recordRequests({ offset: 2, requests: [{ database: "db", removeTarget: 2 }] })

	await channel.removeTargets("session")

	expect(emulator.sendListenRequests).toHaveBeenCalledWith("session", {
		offset: 3,
		requests: [{ database: "db", removeTarget: 4 }],
	})
})

it("splits frames across chunk boundaries", async () => {
	const frames = []

	for await (const frame of splitFrames(["3\n[1]1", "0\n[\n", "22,3333]"])) frames.push(frame)

	expect(frames).toEqual(["[1]", "[\n22,3333]"])
})
