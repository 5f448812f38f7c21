import { seedParentLink } from "../../../dev/seed/builders/classes"
import { seedMessages, seedReadCursor } from "../../../dev/seed/builders/chat"
import { FieldValue } from "firebase-admin/firestore"
import { getClassCollection, getClassRef, getMembershipRef } from "../../../functions/src/admin"
import { notifyPeer } from "../../../functions/src/chat/notifyPeer"
import { syncClassThreads, syncThread } from "../../../functions/src/chat/syncThreads"
import { getThreadId, getThreadRef } from "../../../functions/src/chat/threads"
import {
	createParent,
	createTeacher,
	createTestClass,
	readAll,
	readNotifications,
} from "../../support/fixtures"
import { buildClosedOfficeHours, createTestThread, readThread } from "../../support/threadFixtures"
import { waitUntil } from "../../support/waitUntil"

function getLinkRef({ classId, parent, student }) {
	return getClassCollection(classId, "parentLinks").doc(`${parent.id}_${student.id}`)
}

function expectThread(scope, fields) {
	return waitUntil(async () => expect(await readThread(scope)).toMatchObject(fields))
}

describe("a parent link", () => {
	it("gets a thread", async () => {
		const { classId, teacher, parent, student } = await createTestClass()

		await expectThread(
			{ classId, threadId: getThreadId(teacher.id, `${parent.id}_${student.id}`) },
			{
				teacherId: teacher.id,
				parentId: parent.id,
				parentName: "Sora Kim",
				isActive: true,
				lastMessage: null,
			},
		)
	})

	it("passes a new name and photo to its thread", async () => {
		const fixture = await createTestThread()

		await getLinkRef(fixture).update({ parentName: "Sora Lee", parentPhotoFileId: "photo-2" })

		await expectThread(fixture.scope, { parentName: "Sora Lee", parentPhotoFileId: "photo-2" })
	})

	it("gets its history back when it is deleted and restored", async () => {
		const fixture = await createTestThread()
		const { classId, parent, student, scope } = fixture
		await seedMessages(scope, [{ senderId: parent.id, text: "Hello" }])
		await getLinkRef(fixture).delete()
		await expectThread(scope, { isActive: false })

		await seedParentLink(classId, parent, student.id)

		await expectThread(scope, { isActive: true, lastMessage: { preview: "Hello" } })
	})

	it("keeps a thread that version 1.1.0 stored under an unhashed ID", async () => {
		const { classId, teacher, student } = await createTestClass()
		const father = await createParent("Daeho Kim")
		const threadId = `${teacher.id}_${father.id}_${student.id}`
		await getThreadRef({ classId, threadId }).set({ parentId: father.id, isActive: false })

		await seedParentLink(classId, father, student.id)

		await waitUntil(async () =>
			expect(
				await readAll(getClassCollection(classId, "threads").where("parentId", "==", father.id)),
			).toMatchObject([{ id: threadId, isActive: true }]),
		)
	})

	it("does not recreate a purged thread when its trigger runs late", async () => {
		const fixture = await createTestThread()
		await getLinkRef(fixture).delete()
		await getThreadRef(fixture.scope).delete()

		await syncThread(fixture.classId, getLinkRef(fixture).id)

		expect(await readThread(fixture.scope)).toBeNull()
	})
})

it("gives a class's next teacher empty threads and deactivates the first teacher's", async () => {
	const { classId, parent, scope } = await createTestThread()
	await seedMessages(scope, [{ senderId: parent.id, text: "Hello" }])
	const nextTeacher = await createTeacher("Mr. Osei")
	await getClassRef(classId).update({ teacherId: nextTeacher.id })

	await syncClassThreads(classId)
	await syncClassThreads(classId)

	expect(await readAll(getClassCollection(classId, "threads").where("isActive", "==", true))).toMatchObject([
		{ teacherId: nextTeacher.id, parentId: parent.id, lastMessage: null },
	])
})

describe("the unread count", () => {
	it("counts the other participant's messages", async () => {
		const { teacher, parent, scope } = await createTestThread()

		await Promise.all(
			[parent, parent, parent, teacher].map(({ id }) => seedMessages(scope, [{ senderId: id, text: "Hi" }])),
		)

		expect(await readThread(scope)).toMatchObject({ teacherUnreadCount: 3, parentUnreadCount: 1 })
	})

	it("is cleared by a cursor at the millisecond of the last message", async () => {
		const { teacher, parent, scope } = await createTestThread()
		await getThreadRef(scope)
			.collection("messages")
			.add({ senderId: parent.id, text: "Hi", photo: null, sentAt: FieldValue.serverTimestamp() })
		await expectThread(scope, { teacherUnreadCount: 1 })

		await seedReadCursor(scope, teacher.id, (await readThread(scope)).lastMessage.sentAt)

		await expectThread(scope, { teacherUnreadCount: 0 })
	})
})

describe("a message's notification", () => {
	it.each([
		["parent", "teacher", "inside", false, "Sora Kim · Class 3-2"],
		["parent", "teacher", "outside", true, "Sora Kim · Class 3-2"],
		["teacher", "parent", "outside", false, "Ms. Park · Class 3-2"],
	])(
		"from the %s to the %s %s office hours has isSilent %s",
		async (sender, recipient, time, isSilent, title) => {
			const fixture = await createTestThread(time === "outside" ? buildClosedOfficeHours() : {})

			await seedMessages(fixture.scope, [{ senderId: fixture[sender].id, text: "Hello" }])

			await waitUntil(async () =>
				expect(await readNotifications(fixture[recipient])).toContainEqual(
					expect.objectContaining({ channel: "chat", title, body: "Hello", path: fixture.path, isSilent }),
				),
			)
		},
	)

	it("is not sent to a parent who has just been unlinked", async () => {
		const { classId, teacher, parent, scope } = await createTestThread()
		await getMembershipRef(classId, parent.id).delete()

		await notifyPeer(scope, {
			id: "n1",
			senderId: teacher.id,
			channel: "chat",
			body: "Hello",
			sentAt: Date.now(),
		})

		expect(await readNotifications(parent)).toEqual([])
	})
})
