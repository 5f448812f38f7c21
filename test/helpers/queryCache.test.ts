import { z } from "zod"
import { QueryCache } from "../../store/queryCache"
import { MemoryStorage } from "../support/device/memoryStorage"

jest.mock("../../helpers/logError")

const LARGE_TEXT = "a".repeat(700_000)

it("evicts the least recently written entry at the size limit, counting entries from before a restart", async () => {
	const storage = new MemoryStorage()
	for (const name of ["a", "b", "c", "d"])
		await new QueryCache(storage).writeEntry(`cache/${name}`, LARGE_TEXT)
	const cache = new QueryCache(storage)
	await cache.writeEntry("cache/a", LARGE_TEXT)

	await cache.writeEntry("cache/e", LARGE_TEXT)

	expect(await storage.getAllKeys()).toEqual(["cache/a", "cache/c", "cache/d", "cache/e"])
})

it("drops an entry that has grown past the row limit", async () => {
	const cache = new QueryCache(new MemoryStorage())
	await cache.writeEntry("cache/a", "outdated")

	await cache.writeEntry("cache/a", "가".repeat(300_000))

	expect(await cache.readEntry("cache/a", z.string())).toBeUndefined()
})

it.each(['{"truncated', "42"])("treats the corrupt entry %s as absent", async (json) => {
	const storage = new MemoryStorage()
	await storage.setItem("cache/a", json)

	expect(await new QueryCache(storage).readEntry("cache/a", z.string())).toBeUndefined()
})

it("treats an unreadable row as absent", async () => {
	const storage = new MemoryStorage()
	jest.spyOn(storage, "getItem").mockRejectedValue(new Error("row too big"))

	expect(await new QueryCache(storage).readEntry("cache/a", z.string())).toBeUndefined()
})

it("evicts an unreadable row", async () => {
	const storage = new MemoryStorage()
	await storage.setItem("cache/a", "1")
	jest.spyOn(storage, "multiGet").mockRejectedValue(new Error("row too big"))

	await new QueryCache(storage).evictEntries(() => true)

	expect(await storage.getAllKeys()).toEqual([])
})

it("drops an outdated entry when storage is too full to replace it", async () => {
	const storage = new MemoryStorage()
	const cache = new QueryCache(storage)
	await cache.writeEntry("cache/a", "outdated")
	storage.isFull = true

	await expect(cache.writeEntry("cache/a", "current")).rejects.toThrow("full")

	expect(await storage.getAllKeys()).toEqual([])
})

it("evicts an entry that another browser tab wrote", async () => {
	const storage = new MemoryStorage()
	const cache = new QueryCache(storage)
	await cache.writeEntry("cache/a", "first tab")
	await new QueryCache(storage).writeEntry("cache/b", "second tab")

	await cache.evictEntries(() => true)

	expect(await storage.getAllKeys()).toEqual([])
})
