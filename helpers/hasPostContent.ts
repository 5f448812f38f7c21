import type { Attachment } from "../domain/media/attachment"

/** Whether a new notice or article is worth a draft. A restored one always differs from a blank one by its ID. */
export function hasPostContent(post: { title: string; body: string; attachments: Attachment[] }): boolean {
	return post.title.trim() !== "" || post.body.trim() !== "" || post.attachments.length > 0
}
