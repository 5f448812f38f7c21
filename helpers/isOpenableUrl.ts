/** Whether a link in text or in an article may be handed to the system. */
export function isOpenableUrl(url: string): boolean {
	return /^(https?|mailto):/i.test(url)
}
