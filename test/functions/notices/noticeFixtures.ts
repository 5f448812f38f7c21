import { seedAttachment } from "../../../dev/seed/builders/media"
import { getNoticeMediaItem } from "../../../domain/notices/notice"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { readAll, readNotifications } from "../../support/fixtures"

export function seedNoticeFile(classId, noticeId, name) {
	const file = { kind: "document", name, mime: "application/pdf", content: Buffer.from(`content of ${name}`) }
	return seedAttachment(getNoticeMediaItem({ classId, noticeId }), "uploader", file)
}

export function readClassFiles(classId) {
	return readAll(mediaFiles.where("classId", "==", classId))
}

export async function readNotificationTitles(account) {
	return (await readNotifications(account)).map((notification) => notification.title)
}
