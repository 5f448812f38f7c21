import { capitalize } from "es-toolkit/string/capitalize"
import { useState } from "react"
import { failureMessages } from "../../domain/failureMessages"
import type { Attachment } from "../../domain/media/attachment"
import type { IconName } from "../../helpers/iconName"
import { useDraftFiles, type DraftFiles } from "../../hooks/useDraftFiles"
import { useFilePicker, type FileSource } from "../../hooks/useFilePicker"
import type { FormDraft } from "../../hooks/useFormDraft"

export interface CaptureSource {
	label: string
	icon: IconName
	onPress: () => void
}

export interface Capture extends DraftFiles {
	getPickerSources: (kind: "photo" | "video") => CaptureSource[]
	/** Why the last file was not added, in the user's words. */
	errorMessage: string | undefined
	clearError: () => void
}

/** Parents can read an attachment's name, and a file's own name may name a classmate. */
function removeFileName(attachment: Attachment): Attachment {
	const extension = /\.\w{1,4}$/.exec(attachment.name)?.[0] ?? ""
	return { ...attachment, name: `${capitalize(attachment.kind)}${extension}` }
}

/** The one file of a note or record form. */
export function useCapture(draft: FormDraft, onStaged: (attachment: Attachment) => void): Capture {
	const pickFiles = useFilePicker()
	const [errorMessage, setErrorMessage] = useState<string>()
	const clearError = (): void => setErrorMessage(undefined)
	const draftFiles = useDraftFiles(
		draft,
		(attachment) => onStaged(removeFileName(attachment)),
		([failure]) => setErrorMessage(failure && failureMessages[failure.reason]),
	)

	const addFiles: DraftFiles["addFiles"] = (files) => {
		if (files.length === 0) return
		clearError()
		draftFiles.addFiles(files)
	}

	async function pickFile(source: FileSource): Promise<void> {
		addFiles(await pickFiles(source))
	}

	return {
		getPickerSources: (kind) => [
			{ label: "Camera", icon: "camera", onPress: () => void pickFile(`${kind}Camera`) },
			{ label: "Gallery", icon: "images", onPress: () => void pickFile(`${kind}Gallery`) },
		],
		addFiles,
		addRecording(completion) {
			clearError()
			draftFiles.addRecording(completion)
		},
		isStaging: draftFiles.isStaging,
		errorMessage,
		clearError,
	}
}
