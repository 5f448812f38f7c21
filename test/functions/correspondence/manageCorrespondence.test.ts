import { randomUUID } from "node:crypto"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { getCorrespondenceMediaItem } from "../../../domain/correspondence/correspondence"
import { buildTextQuestion } from "../../../domain/correspondence/templates"
import { DAY_MS } from "../../../domain/time"
import { getCorrespondenceRef } from "../../../functions/src/correspondence/references"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { AFTERSCHOOL, CONSULTATION, createFormFixture, SLOTS } from "../../support/correspondenceFixtures"
import { readNotificationTimes, readNotificationTitles } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

function saveForm({ teacher, scope, form }, changes, isPublishing = true) {
	return invokeCallable(teacher, "saveCorrespondence", {
		...scope,
		content: { ...form, ...changes },
		isPublishing,
	})
}

function buildAmendment(form, changes) {
	return { opensAt: null, dueAt: form.dueAt, addedSlots: [], capacities: [], ...changes }
}

function amendForm({ teacher, scope, form }, changes, isReopening = false) {
	return invokeCallable(teacher, "amendCorrespondence", {
		...scope,
		amendment: buildAmendment(form, changes),
		isReopening,
	})
}

async function attachDocument({ scope, teacher }) {
	const content = {
		kind: "document",
		name: "Plan.pdf",
		mime: "application/pdf",
		content: Buffer.from("9:00 bus"),
	}
	const attachment = await seedAttachment(getCorrespondenceMediaItem(scope), teacher.id, content)
	await getCorrespondenceRef(scope).update({ attachments: [attachment] })
	return mediaFiles.doc(attachment.fileId)
}

it.each([
	"saveCorrespondence",
	"duplicateCorrespondence",
	"amendCorrespondence",
	"closeCorrespondence",
	"deleteCorrespondence",
	"remindUnansweredParents",
])("denies %s to a parent in the class", async (name) => {
	const { scope, form, family } = await createFormFixture()
	const input = {
		...scope,
		content: form,
		isPublishing: true,
		amendment: buildAmendment(form),
		isReopening: false,
		copyId: "copy",
		reminderId: "reminder",
	}

	await expectFailure(invokeCallable(family.parent, name, input), "permission-denied")
})

describe("saveCorrespondence", () => {
	it("saves an incomplete draft without notifying parents", async () => {
		const fixture = await createFormFixture({ status: "draft" })

		await saveForm(fixture, { questions: [buildTextQuestion("q", "")] }, false)

		expect(await fixture.readForm()).toMatchObject({ status: "draft", questions: [{ prompt: "" }] })
		expect(await readNotificationTitles(fixture.family.parent)).toEqual([])
	})

	it("publishes and notifies once when the request is sent twice", async () => {
		const fixture = await createFormFixture({ status: "draft" })

		await saveForm(fixture, {})
		await saveForm(fixture, {})

		expect((await fixture.readForm()).remindAt.toMillis()).toBe(fixture.form.dueAt - DAY_MS)
		expect(await readNotificationTitles(fixture.family.parent)).toEqual(["New form · Class 3-2"])
	})

	it("keeps the bookings when a publication is replayed", async () => {
		const fixture = await createFormFixture(CONSULTATION)
		await fixture.submit(fixture.family, { slotId: "slot-1" })

		await saveForm(fixture, {})

		expect(await fixture.readBookedSlotIds()).toEqual(["slot-1"])
	})

	it.each([
		["invalid-input", "draft", { questions: [buildTextQuestion("q", "")] }],
		["due-date-passed", "draft", { dueAt: 1 }],
		["form-already-published", "open", { body: "Changed" }],
	])("fails with %s for a form with status %s and %j", async (reason, status, changes) => {
		await expectFailure(saveForm(await createFormFixture({ status }), changes), reason)
	})

	it("deletes a file that was removed from the draft", async () => {
		const fixture = await createFormFixture({ status: "draft" })
		const fileRef = await attachDocument(fixture)

		await saveForm(fixture, { attachments: [] }, false)

		expect((await fileRef.get()).exists).toBe(false)
	})
})

describe("amendCorrespondence", () => {
	it("adds a slot once when the request is sent twice, and keeps the bookings", async () => {
		const fixture = await createFormFixture({ ...CONSULTATION, slots: [SLOTS[0]] })
		await fixture.submit(fixture.family, { slotId: "slot-1" })

		await amendForm(fixture, { addedSlots: [SLOTS[1]] })
		await amendForm(fixture, { addedSlots: [SLOTS[1]] })

		expect((await fixture.readForm()).slots).toMatchObject([
			{ id: "slot-1", isBooked: true },
			{ id: "slot-2", isBooked: false },
		])
	})

	it("notifies a parent who declined every slot of added slots", async () => {
		const fixture = await createFormFixture({ ...CONSULTATION, slots: [SLOTS[0]] })
		await fixture.submit(fixture.family, { isDeclined: true })

		await amendForm(fixture, { addedSlots: [SLOTS[1]] })

		expect(await readNotificationTitles(fixture.family.parent)).toEqual(["Form updated · Class 3-2"])
	})

	it("rejects a slot that overlaps a published one", async () => {
		const fixture = await createFormFixture(CONSULTATION)

		await expectFailure(amendForm(fixture, { addedSlots: [{ ...SLOTS[0], id: "slot-4" }] }), "slots-overlap")
	})

	it("raises a capacity and never lowers one", async () => {
		const fixture = await createFormFixture(AFTERSCHOOL)

		await amendForm(fixture, {
			capacities: ["robotics", "art"].map((courseId) => ({ courseId, capacity: 3 })),
		})

		expect((await fixture.readForm()).courses).toMatchObject([{ capacity: 3 }, { capacity: 5 }])
	})

	it("moves the automatic reminder with the due date", async () => {
		const fixture = await createFormFixture()

		await amendForm(fixture, { dueAt: Date.UTC(2099, 0, 10) })

		expect((await fixture.readForm()).remindAt.toMillis()).toBe(Date.UTC(2099, 0, 9))
	})

	it("leaves a closed form closed without isReopening", async () => {
		await expectFailure(amendForm(await createFormFixture({ status: "closed" }), {}), "form-closed")
	})

	it("reopens an overdue form with a new due date", async () => {
		const fixture = await createFormFixture({ status: "closed", dueAt: 1 })

		await amendForm(fixture, { dueAt: Date.now() + DAY_MS }, true)

		expect((await fixture.readForm()).status).toBe("open")
	})

	it("notifies once when a reopening is sent twice", async () => {
		const fixture = await createFormFixture({ status: "closed" })

		await amendForm(fixture, {}, true)
		await amendForm(fixture, {}, true)

		expect(await readNotificationTitles(fixture.family.parent)).toEqual(["Form reopened · Class 3-2"])
	})

	it("writes a reopening and its notification in one commit", async () => {
		const fixture = await createFormFixture({ status: "closed" })

		await amendForm(fixture, {}, true)

		const form = await getCorrespondenceRef(fixture.scope).get()
		expect(await readNotificationTimes(fixture.family.parent)).toEqual([form.updateTime])
	})

	it("notifies of a reopening that keeps an amended due date", async () => {
		const fixture = await createFormFixture()
		const changes = { dueAt: Date.UTC(2099, 0, 10) }
		await amendForm(fixture, changes)
		await getCorrespondenceRef(fixture.scope).update({ status: "closed" })

		await amendForm(fixture, changes, true)

		expect(await readNotificationTitles(fixture.family.parent)).toEqual([
			"Form updated · Class 3-2",
			"Form reopened · Class 3-2",
		])
	})
})

describe("duplicateCorrespondence", () => {
	async function duplicateForm({ teacher, scope }) {
		const copyId = randomUUID()
		await invokeCallable(teacher, "duplicateCorrespondence", { ...scope, copyId })
		return { copyId, copy: (await getCorrespondenceRef({ ...scope, correspondenceId: copyId }).get()).data() }
	}

	it("creates a draft without bookings", async () => {
		const fixture = await createFormFixture(AFTERSCHOOL)
		await fixture.submit(fixture.family, { courseIds: ["robotics"] })

		const { copy } = await duplicateForm(fixture)

		expect(copy).toMatchObject({
			status: "draft",
			title: "Term 2 clubs",
			courses: [{ taken: 0 }, { taken: 0 }],
		})
	})

	it("gives the copy its own files", async () => {
		const fixture = await createFormFixture()
		await attachDocument(fixture)

		const { copyId, copy } = await duplicateForm(fixture)

		expect((await mediaFiles.doc(copy.attachments[0].fileId).get()).get("itemId")).toBe(copyId)
	})
})

describe("deleteCorrespondence", () => {
	it("deletes an unanswered form with its files", async () => {
		const fixture = await createFormFixture()
		const fileRef = await attachDocument(fixture)

		await invokeCallable(fixture.teacher, "deleteCorrespondence", fixture.scope)

		expect(await fixture.readForm()).toBeUndefined()
		expect((await fileRef.get()).exists).toBe(false)
	})

	it("keeps a form that has an answer", async () => {
		const { teacher, scope, family, submit } = await createFormFixture()
		await submit(family, { values: ["Yes"] })

		await expectFailure(invokeCallable(teacher, "deleteCorrespondence", scope), "form-has-responses")
	})
})
