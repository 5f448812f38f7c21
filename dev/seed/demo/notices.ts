import { dropRight, uniq, without } from "es-toolkit"
import { getNoticeMediaItem } from "../../../domain/notices/notice"
import { HOUR_MS } from "../../../domain/time"
import { demoAccounts } from "../../accounts/demoAccounts"
import { seedAttachment } from "../builders/media"
import { seedNotice, seedNoticeDraft, seedNoticeReads } from "../builders/notices"
import { getDemoInstant, mainDemoClass, secondDemoClass, type DemoClass } from "../demoSchool"
import { drawSchoolScene } from "../illustrations/schoolScenes"
import { createSamplePdf, createSamplePhoto } from "../sampleFiles"
import { mainClassNotices, secondClassNotices, type DemoNotice } from "./noticeTexts"

const DEMO_PARENT_UNREAD_IDS = ["museum-packing", "library-day"]

function listReaderIds({ links }: DemoClass, { id, unreadCount = 0 }: DemoNotice): string[] {
	const demoParentId = demoAccounts.parent.id
	const readerIds = dropRight(without(uniq(links.map((link) => link.parent.id)), demoParentId), unreadCount)
	return DEMO_PARENT_UNREAD_IDS.includes(id) ? readerIds : [...readerIds, demoParentId]
}

async function seedDemoNotice(demoClass: DemoClass, notice: DemoNotice, nowMs: number): Promise<void> {
	const { id, title, body, pdf, photos = [], isPinned = false } = notice
	const item = getNoticeMediaItem({ classId: demoClass.id, noticeId: id })
	const files = await Promise.all([
		...(pdf ? [createSamplePdf(pdf[0], pdf.slice(1))] : []),
		...photos.map(([name, scene], index) => createSamplePhoto(`${name}.jpg`, drawSchoolScene(scene, index))),
	])
	const attachments = await Promise.all(files.map((file) => seedAttachment(item, demoClass.teacher.id, file)))
	const publishedAt = getDemoInstant(nowMs, notice.dayOffset, "15:10")
	const editedAt = notice.isEdited ? publishedAt + HOUR_MS : null
	await seedNotice(demoClass.id, { id, title, body, attachments, isPinned, publishedAt, editedAt })
	await seedNoticeReads(demoClass.id, id, listReaderIds(demoClass, notice))
}

export async function seedDemoNotices(nowMs: number): Promise<void> {
	await Promise.all([
		...mainClassNotices.map((notice) => seedDemoNotice(mainDemoClass, notice, nowMs)),
		...secondClassNotices.map((notice) => seedDemoNotice(secondDemoClass, notice, nowMs)),
		seedNoticeDraft(mainDemoClass.id, {
			id: "picture-day",
			title: "Picture day is tomorrow",
			body: "Our class photo is at 9:20. Bright, plain colors look best.",
			scheduledAt: getDemoInstant(nowMs, 5, "17:00"),
			updatedAt: getDemoInstant(nowMs, -1, "16:05"),
		}),
		seedNoticeDraft(mainDemoClass.id, {
			id: "science-fair",
			title: "Ideas for the science fair",
			body: "A good project starts with a question that your child really wants answered.",
			updatedAt: getDemoInstant(nowMs, -3, "16:40"),
		}),
	])
}
