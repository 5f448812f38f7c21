import type { LocalFile } from "../domain/media/localFile"

export type SharedFile = Pick<LocalFile, "uri" | "name" | "mime">

/** Hands content to the rest of the device: the share sheet on a phone, downloads on the PC. */
export interface Sharing {
	/** Resolves with "copied" where the text goes to the clipboard in place of a share sheet. */
	shareText: (text: string) => Promise<"shared" | "copied">
	shareFile: (file: SharedFile) => Promise<void>
	openFile: (file: SharedFile) => Promise<void>
	/** Renders a self-contained HTML document on A4 pages. `name` has no extension. */
	sharePdf: (document: { name: string; html: string }) => Promise<void>
	/** Needs the photoLibrary permission. */
	savePhoto: (file: SharedFile) => Promise<void>
}
