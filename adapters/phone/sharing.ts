import { File } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"
import { Asset } from "expo-media-library"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Platform, Share } from "react-native"
import { createId } from "../../lib/createId"
import type { SharedFile, Sharing } from "../sharing"
import { phoneDeviceFiles } from "./deviceFiles"

const A4_SIZE_PT = { width: 595, height: 842 }
// iOS ignores the CSS @page margin and Android ignores this option; both are 16 mm.
const PAGE_MARGINS_PT = { top: 45, right: 45, bottom: 45, left: 45 }
// By default, Android scales the document's text by the system's font size.
const TEXT_ZOOM_PERCENT = 100
const FLAG_GRANT_READ_URI_PERMISSION = 1

function shareFile({ uri, name, mime }: SharedFile): Promise<void> {
	return shareAsync(uri, { mimeType: mime, dialogTitle: name })
}

export const phoneSharing: Sharing = {
	async shareText(text) {
		await Share.share({ message: text })
		return "shared"
	},
	shareFile,
	async openFile(file) {
		if (Platform.OS !== "android") return shareFile(file)
		const intent = {
			data: new File(file.uri).contentUri,
			type: file.mime,
			flags: FLAG_GRANT_READ_URI_PERMISSION,
		}
		// The intent is rejected when no installed app views this type; the share sheet can still save it.
		await startActivityAsync("android.intent.action.VIEW", intent).catch(() => shareFile(file))
	},
	async sharePdf({ name, html }) {
		const { uri } = await printToFileAsync({
			html,
			...A4_SIZE_PT,
			margins: PAGE_MARGINS_PT,
			textZoom: TEXT_ZOOM_PERCENT,
		})
		const source = { uri, name: `${name}.pdf`, mime: "application/pdf" }
		await shareFile(await phoneDeviceFiles.moveFile({ area: "downloads", id: createId() }, source))
	},
	async savePhoto({ uri }) {
		await Asset.create(uri)
	},
}
