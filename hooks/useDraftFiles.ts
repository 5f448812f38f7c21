import type { Failure } from "../domain/failures"
import type { Attachment } from "../domain/media/attachment"
import { useFileStaging, type FileStaging } from "./useFileStaging"
import type { FormDraft } from "./useFormDraft"
import { useIsMountedRef } from "./useIsMountedRef"

export interface DraftFiles extends Pick<FileStaging, "addFiles" | "addRecording"> {
	isStaging: boolean
}

/** Adds picked files to a form. One that is not ready when the form closes is added when it next opens. */
export function useDraftFiles(
	{ name, isLoaded, retainDraft, releaseDraft }: FormDraft,
	onStaged: (attachment: Attachment) => void,
	onFailures?: (failures: Failure[]) => void,
): DraftFiles {
	const isMountedRef = useIsMountedRef()

	async function deliverAttachment(attachment: Attachment): Promise<boolean> {
		if (isMountedRef.current) onStaged(attachment)
		return isMountedRef.current
	}

	// A change to the form before the draft has loaded would replace the draft.
	const options = { deliverAttachment, onFailures, onSettled: releaseDraft, canResume: isLoaded }
	const { progress, addFiles, addRecording } = useFileStaging({ kind: "draft", name }, options)
	return {
		isStaging: progress !== null,
		addFiles(files) {
			if (files.length > 0) retainDraft()
			addFiles(files)
		},
		addRecording,
	}
}
