import type { PickedFile } from "../domain/media/localFile"

/** The system's pickers. Each resolves with an empty list when the user cancels. */
export interface MediaPicker {
	pickFromGallery: (kind: "photo" | "video", maxCount: number) => Promise<PickedFile[]>
	/** Needs the camera permission, and the microphone permission for video. */
	captureWithCamera: (kind: "photo" | "video") => Promise<PickedFile[]>
	pickDocuments: (maxCount: number) => Promise<PickedFile[]>
}
