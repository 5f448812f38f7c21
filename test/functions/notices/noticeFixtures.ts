import { seedAttachment } from "../../../dev/seed/builders/media"
import { getNoticeMediaItem } from "../../../domain/notices/notice"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { readAll } from "../../support/fixtures"

export function seedNoticeFile(classId, noticeId, name) {
	const file = { kind: "document", name, mime: "application/pdf", content: Buffer.from(`content of ${name}`) }
	return seedAttachment(getNoticeMediaItem({ classId, noticeId }), "uploader", file)
}

export function readClassFiles(classId) {
	return readAll(mediaFiles.where("classId", "==", classId))
}
