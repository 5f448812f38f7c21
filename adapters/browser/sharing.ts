import { delay } from "es-toolkit/promise/delay"
import type { SharedFile, Sharing } from "../sharing"

// Chromium drops downloads beyond 10 a second.
const DOWNLOAD_INTERVAL_MS = 150

async function downloadFile({ uri, name }: SharedFile): Promise<void> {
	const link = document.createElement("a")
	link.href = uri
	link.download = name
	link.click()
	await delay(DOWNLOAD_INTERVAL_MS)
}

/** Opens the browser's print dialog, which offers "Save as PDF", on a hidden frame that runs no script. */
function printHtml(html: string): Promise<void> {
	const frame = document.createElement("iframe")
	frame.sandbox.add("allow-same-origin", "allow-modals")
	frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0"
	frame.srcdoc = html
	return new Promise((resolve) => {
		frame.addEventListener("load", () => {
			frame.contentWindow?.addEventListener("afterprint", () => frame.remove())
			frame.contentWindow?.print()
			resolve()
		})
		document.body.append(frame)
	})
}

export const browserSharing: Sharing = {
	async shareText(text) {
		await navigator.clipboard.writeText(text)
		return "copied"
	},
	shareFile: downloadFile,
	openFile: downloadFile,
	sharePdf: ({ html }) => printHtml(html),
	savePhoto: downloadFile,
}
