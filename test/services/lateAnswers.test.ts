import { HOUR_MS } from "../../domain/time"
import { submitResponse } from "../../services/correspondence/correspondenceOperations"
import { createFormFixture } from "../support/correspondenceFixtures"
import { createSignedInDevice } from "../support/device/testDevice"
import { expectFailure, invokeCallable } from "../support/invokeCallable"

let fixture, device

beforeEach(async () => {
	fixture = await createFormFixture()
	device = await createSignedInDevice(fixture.family.parent)
})

function buildRequest(value) {
	return fixture.buildRequest(fixture.family.studentId, { values: [value] })
}

function submitFromOtherProcess(value, requestedAt) {
	return invokeCallable(fixture.family.parent, "submitResponse", { ...buildRequest(value), requestedAt })
}

async function readAnswer() {
	return (await fixture.readResponse(fixture.family)).answers[0].value
}

it("keeps the app's answer when one from before its restart arrives", async () => {
	const requestedAt = Date.now() - 1
	await submitResponse(device, buildRequest("No"))

	await expectFailure(submitFromOtherProcess("Yes", requestedAt), "request-superseded")

	expect(await readAnswer()).toBe("No")
})

it("replaces an answer from a device whose clock is ahead", async () => {
	await submitFromOtherProcess("Yes", Date.now() + HOUR_MS)

	await submitResponse(device, buildRequest("No"))

	expect(await readAnswer()).toBe("No")
})
