import { formatMessagePreview } from "../../../domain/chat/message"
import { buildTimeline, findLastReceivedAt } from "../../../domain/chat/timeline"

function listRowIds({ messages = [], calls = [], pendingItems = [], hasMoreMessages = false }) {
	const sources = {
		messages: { items: messages, hasMore: hasMoreMessages },
		calls: { items: calls, hasMore: false },
		pendingItems,
	}
	return buildTimeline(sources, "Asia/Seoul").map((row) => row.id)
}

it("separates days at the class's midnight", () => {
	const messages = [
		{ id: "after", sentAt: Date.parse("2027-01-05T00:00:00+09:00") },
		{ id: "before", sentAt: Date.parse("2027-01-04T23:59:59+09:00") },
	]

	expect(listRowIds({ messages })).toEqual(["day/2027-01-04", "before", "day/2027-01-05", "after"])
})

it("orders calls among messages", () => {
	const messages = [
		{ id: "m2", sentAt: 30 },
		{ id: "m1", sentAt: 10 },
	]

	expect(listRowIds({ messages, calls: [{ id: "c1", startedAt: 20 }] })).toEqual([
		"day/1970-01-01",
		"m1",
		"call/c1",
		"m2",
	])
})

it("keeps the server's order for messages of the same millisecond", () => {
	const messages = [
		{ id: "second", sentAt: 10 },
		{ id: "first", sentAt: 10 },
	]

	expect(listRowIds({ messages })).toEqual(["day/1970-01-01", "first", "second"])
})

it("omits a call that is older than the loaded messages", () => {
	const sources = {
		messages: [{ id: "m1", sentAt: 30 }],
		hasMoreMessages: true,
		calls: [{ id: "c1", startedAt: 20 }],
	}

	expect(listRowIds(sources)).toEqual(["day/1970-01-01", "m1"])
})

it("lists an unsent message last although the device's clock is behind", () => {
	const sources = { messages: [{ id: "m1", sentAt: 30 }], pendingItems: [{ id: "p1", queuedAt: 5 }] }

	expect(listRowIds(sources)).toEqual(["day/1970-01-01", "m1", "p1"])
})

it.each([
	["ringing", 10],
	["missed", 20],
])("with a %s call at 20, the last received time is %d", (status, expected) => {
	const messages = [
		{ senderId: "reader", sentAt: 30 },
		{ senderId: "peer", sentAt: 10 },
	]

	expect(findLastReceivedAt(messages, [{ calleeId: "reader", status, startedAt: 20 }], "reader")).toBe(
		expected,
	)
})

it("shortens a preview without splitting a code point", () => {
	expect(formatMessagePreview({ text: `a\n\n${"😀".repeat(200)}`, photo: null })).toBe(
		`a ${"😀".repeat(118)}…`,
	)
})
