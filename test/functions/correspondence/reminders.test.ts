import { getParentLinkId } from "../../../domain/roster/parentLink"
import { DAY_MS } from "../../../domain/time"
import { getClassCollection } from "../../../functions/src/admin"
import {
	closeOverdueCorrespondence,
	sendConsultationReminders,
	sendDueDateReminders,
} from "../../../functions/src/correspondence/jobs"
import { getResponseRef } from "../../../functions/src/correspondence/references"
import { CONSULTATION, createFormFixture, SLOTS } from "../../support/correspondenceFixtures"
import { readNotificationTitles } from "../../support/fixtures"
import { invokeCallable } from "../../support/invokeCallable"

/** Runs `runJob` twice at once and then once more. */
async function repeatJob(runJob) {
	await Promise.all([runJob(Date.now()), runJob(Date.now())])
	await runJob(Date.now())
}

function remindParents({ teacher, scope }) {
	return invokeCallable(teacher, "remindUnansweredParents", { ...scope, reminderId: "reminder-1" })
}

describe("remindUnansweredParents", () => {
	it("notifies only the parents who have not submitted, once for each reminderId", async () => {
		const fixture = await createFormFixture()
		await fixture.submit(fixture.family, { values: ["Yes"] })

		await remindParents(fixture)
		await remindParents(fixture)

		expect(await readNotificationTitles(fixture.family.parent)).toEqual([])
		expect(await readNotificationTitles(fixture.otherFamily.parent)).toEqual(["Please answer · Class 3-2"])
	})

	it("still notifies a parent whose child was answered for by an unconfirmed account", async () => {
		const fixture = await createFormFixture()
		const father = await fixture.addSecondParent("unconfirmed")
		await fixture.submit(father, { values: ["Yes"] })

		await remindParents(fixture)

		expect(await readNotificationTitles(father.parent)).toEqual([])
		expect(await readNotificationTitles(fixture.family.parent)).toEqual(["Please answer · Class 3-2"])
	})
})

describe("sendDueDateReminders", () => {
	it("reminds each unanswered parent once", async () => {
		const { family, otherFamily, submit } = await createFormFixture({ remindAt: Date.now() })
		await submit(family, { values: ["Yes"] })

		await repeatJob(sendDueDateReminders)

		expect(await readNotificationTitles(family.parent)).toEqual([])
		expect(await readNotificationTitles(otherFamily.parent)).toEqual(["Due soon · Class 3-2"])
	})

	it("sends nothing before remindAt", async () => {
		const { family } = await createFormFixture({ remindAt: Date.now() + DAY_MS })

		await sendDueDateReminders(Date.now())

		expect(await readNotificationTitles(family.parent)).toEqual([])
	})
})

describe("sendConsultationReminders", () => {
	async function createDueBooking() {
		const fixture = await createFormFixture(CONSULTATION)
		await fixture.submit(fixture.family, { slotId: "slot-1" })
		await getResponseRef({ ...fixture.scope, studentId: fixture.family.studentId }).update({
			slotRemindAt: new Date(),
		})
		return fixture
	}

	it("is scheduled a day before the latest booking", async () => {
		const { family, submit, readResponse } = await createFormFixture(CONSULTATION)
		await submit(family, { slotId: "slot-1" })

		await submit(family, { slotId: "slot-3" })

		expect((await readResponse(family)).slotRemindAt.toMillis()).toBe(SLOTS[2].startAt - DAY_MS)
	})

	it("reminds the signer once, and not the other parent", async () => {
		const { family, addSecondParent } = await createDueBooking()
		const father = await addSecondParent()

		await repeatJob(sendConsultationReminders)

		expect(await readNotificationTitles(family.parent)).toEqual(["Consultation on Tue, Jan 20, 3:00 PM"])
		expect(await readNotificationTitles(father.parent)).toEqual([])
	})

	it("sends nothing to a signer who is no longer linked", async () => {
		const { classId, family } = await createDueBooking()
		await getClassCollection(classId, "parentLinks")
			.doc(getParentLinkId(family.parent.id, family.studentId))
			.delete()

		await sendConsultationReminders(Date.now())

		expect(await readNotificationTitles(family.parent)).toEqual([])
	})
})

it.each([
	["closed", -1],
	["open", DAY_MS],
])("closeOverdueCorrespondence leaves a form %s when dueAt is %i ms away", async (status, offsetMs) => {
	const { readForm } = await createFormFixture({ dueAt: Date.now() + offsetMs })

	await closeOverdueCorrespondence(Date.now())

	expect((await readForm()).status).toBe(status)
})
