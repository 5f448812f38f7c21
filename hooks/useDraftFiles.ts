import { useEffect, useRef } from "react"
import type { Failure } from "../domain/failures"
import type { Attachment } from "../domain/media/attachment"
import { useFileStaging, type FileStaging } from "./useFileStaging"
import type { FormDraft } from "./useFormDraft"

export interface DraftFiles extends Pick<FileStaging, "addFiles"> {
	isStaging: boolean
}

/** Adds picked files to a form. One that is not ready when the form closes is added when it next opens. */
export function useDraftFiles(
	{ name, isLoaded }: FormDraft,
	onStaged: (attachment: Attachment) => void,
	onFailures?: (failures: Failure[]) => void,
): DraftFiles {
	const isMountedRef = useRef(false)

	useEffect(() => {
		isMountedRef.current = true
		return () => {
			isMountedRef.current = false
		}
	}, [])

	async function deliverAttachment(attachment: Attachment): Promise<boolean> {
		if (isMountedRef.current) onStaged(attachment)
		return isMountedRef.current
	}

	// A change to the form before the draft has loaded would replace the draft.
	const options = { deliverAttachment, onFailures, canResume: isLoaded }
	const { progress, addFiles } = useFileStaging({ kind: "draft", name }, options)
	return { isStaging: progress !== null, addFiles }
}
