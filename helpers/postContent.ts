import type { Attachment } from "../domain/media/attachment"

/** The text of a notice or an article. */
interface PostText {
	title: string
	body: string
}

/** Whether a new post is worth a draft. A restored one always differs from a blank one by its ID. */
export function hasPostContent(post: PostText & { attachments: Attachment[] }): boolean {
	return post.title.trim() !== "" || post.body.trim() !== "" || post.attachments.length > 0
}

export function hasSamePostText(post: PostText, otherPost: PostText): boolean {
	return post.title.trim() === otherPost.title.trim() && post.body.trim() === otherPost.body.trim()
}
