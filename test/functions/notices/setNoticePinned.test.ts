import { range } from "es-toolkit"
import { seedNotices } from "../../../dev/seed/builders/notices"
import { getClassCollection } from "../../../functions/src/admin"
import { setNoticePinned } from "../../../functions/src/notices/setNoticePinned"
import { createTestClass, readAll } from "../../support/fixtures"
import { expectFailure } from "../../support/invokeCallable"

/** A class with the notices n1 to n7, of which the first `pinnedCount` are pinned. */
async function createPinFixture(pinnedCount) {
	const { classId, teacher } = await createTestClass()
	await seedNotices(
		classId,
		range(1, 8).map((number) => ({ id: `n${number}`, isPinned: number <= pinnedCount })),
	)
	const pinnedQuery = getClassCollection(classId, "notices").where("isPinned", "==", true)
	return {
		// The handler runs in this process, because the emulator runs one request at a time.
		setPinned: (noticeId, isPinned) =>
			setNoticePinned.run({ auth: { uid: teacher.id }, data: { classId, noticeId, isPinned } }),
		readPinnedIds: async () => (await readAll(pinnedQuery)).map(({ id }) => id),
	}
}

it("pins a fifth notice, also when the request is sent twice", async () => {
	const { setPinned, readPinnedIds } = await createPinFixture(4)

	await setPinned("n5", true)
	await setPinned("n5", true)

	expect(await readPinnedIds()).toEqual(["n1", "n2", "n3", "n4", "n5"])
})

it("rejects a sixth pin", async () => {
	const { setPinned } = await createPinFixture(5)

	await expectFailure(setPinned("n6", true), "too-many-pinned-notices")
})

it("gives the fifth pin to one of two concurrent requests", async () => {
	const { setPinned, readPinnedIds } = await createPinFixture(4)

	await Promise.allSettled([setPinned("n5", true), setPinned("n6", true)])

	expect(await readPinnedIds()).toHaveLength(5)
})

it("unpins in a class that is over the limit", async () => {
	const { setPinned, readPinnedIds } = await createPinFixture(7)

	await setPinned("n1", false)

	expect(await readPinnedIds()).toEqual(["n2", "n3", "n4", "n5", "n6", "n7"])
})

it("rejects a deleted notice", async () => {
	const { setPinned } = await createPinFixture(0)

	await expectFailure(setPinned("absent", true), "not-found")
})
