export const noticeFailureMessages = {
	"notice-already-published":
		"This notice has already been published. Open it and choose Edit; your changes are kept.",
	"too-many-pinned-notices": "Up to 5 notices can be pinned. Unpin one first.",
}
