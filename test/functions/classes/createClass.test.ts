import { randomUUID } from "node:crypto"
import { seedInviteCode } from "../../../dev/seed/builders/classes"
import { DAY_MS } from "../../../domain/time"
import { firestore, getClassRef } from "../../../functions/src/admin"
import { getClassInviteRef, prepareCodeRenewal } from "../../../functions/src/classes/inviteCodes"
import { createParent, createTeacher, createTestClass } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readInviteCode, readMembership } from "../../support/rosterFixtures"

const DETAILS = { name: "3-2", school: "Riverside", year: 2027, grade: 3 }

async function createClass(account, overrides = {}) {
	const input = { classId: randomUUID(), details: DETAILS, timeZone: "Asia/Seoul", ...overrides }
	await invokeCallable(account, "createClass", input)
	return input.classId
}

describe("createClass", () => {
	it("makes the caller the class's teacher", async () => {
		const teacher = await createTeacher()

		const classId = await createClass(teacher)

		expect((await getClassRef(classId).get()).data()).toMatchObject({ ...DETAILS, teacherName: "Ms. Park" })
		expect(await readMembership(classId, teacher)).toMatchObject({ role: "teacher" })
	})

	it("issues a code without look-alike characters that lasts 30 days", async () => {
		const classId = await createClass(await createTeacher())

		const { code, expiresAt } = (await getClassInviteRef(classId).get()).data()
		expect(code).toMatch(/^[^01258BILOSUVZ]{6}$/)
		expect(Math.round((expiresAt.toMillis() - Date.now()) / DAY_MS)).toBe(30)
	})

	it("keeps the code on a retry", async () => {
		const teacher = await createTeacher()
		const classId = await createClass(teacher)
		const code = await readInviteCode(classId)

		await createClass(teacher, { classId })

		expect(await readInviteCode(classId)).toBe(code)
	})

	it("rejects a parent", async () => {
		await expectFailure(createClass(await createParent()), "permission-denied")
	})

	it("rejects the ID of another teacher's class", async () => {
		const { classId } = await createTestClass()

		await expectFailure(createClass(await createTeacher(), { classId }), "permission-denied")
	})

	it("rejects an unknown time zone", async () => {
		await expectFailure(createClass(await createTeacher(), { timeZone: "Mars/Base" }), "invalid-input")
	})
})

describe("renewInviteCode", () => {
	it("disables the previous code", async () => {
		const { classId, teacher, parent } = await createTestClass()
		const previousCode = await seedInviteCode(classId)

		await invokeCallable(teacher, "renewInviteCode", { classId, previousCode })

		await expectFailure(
			invokeCallable(parent, "previewClass", { code: previousCode }),
			"invite-code-not-found",
		)
		expect(
			await invokeCallable(parent, "previewClass", { code: await readInviteCode(classId) }),
		).toMatchObject({ id: classId })
	})

	it("ignores a retry for a code that was already replaced", async () => {
		const { classId, teacher } = await createTestClass()
		const code = await seedInviteCode(classId)

		await invokeCallable(teacher, "renewInviteCode", { classId, previousCode: "000000" })

		expect(await readInviteCode(classId)).toBe(code)
	})

	it("skips a generated code that is in use", async () => {
		const usedCode = await seedInviteCode(randomUUID())
		const createCode = jest.fn().mockReturnValueOnce(usedCode).mockReturnValue("000001")

		const renewal = await firestore.runTransaction((transaction) =>
			prepareCodeRenewal(transaction, randomUUID(), createCode),
		)

		expect(renewal.code).toBe("000001")
	})

	it("rejects a parent of the class", async () => {
		const { classId, parent } = await createTestClass()

		await expectFailure(
			invokeCallable(parent, "renewInviteCode", { classId, previousCode: null }),
			"permission-denied",
		)
	})
})
