import { capitalize } from "es-toolkit"
import { useEffect, useRef, useState } from "react"
import { failureMessages } from "../../domain/failureMessages"
import { toFailure } from "../../domain/failures"
import type { Attachment } from "../../domain/media/attachment"
import type { PickedFile } from "../../domain/media/localFile"
import type { IconName } from "../../helpers/iconName"
import { useFilePicker, type FileSource } from "../../hooks/useFilePicker"
import { useSession } from "../../hooks/useSession"
import { releaseAttachment, stageAttachment } from "../../services/media/attachments"

export interface CaptureSource {
	label: string
	icon: IconName
	onPress: () => void
}

export interface Capture {
	getPickerSources: (kind: "photo" | "video") => CaptureSource[]
	/** Accepts a promise, so that `isStaging` also covers the encoding of a recording. */
	stageFile: (file: PickedFile | Promise<PickedFile>) => void
	isStaging: boolean
	/** Why the last file was not added, in the user's words. */
	errorMessage: string | undefined
	clearError: () => void
}

/** Parents can read an attachment's name, and a file's own name may name a classmate. */
function removeFileName(attachment: Attachment): Attachment {
	const extension = /\.\w{1,4}$/.exec(attachment.name)?.[0] ?? ""
	return { ...attachment, name: `${capitalize(attachment.kind)}${extension}` }
}

/** Checks a file against the media limits and keeps it on the device until it is sent. */
export function useCapture(onStaged: (attachment: Attachment) => void): Capture {
	const { context } = useSession()
	const pickFiles = useFilePicker()
	const [isStaging, setIsStaging] = useState(false)
	const [errorMessage, setErrorMessage] = useState<string>()
	const clearError = (): void => setErrorMessage(undefined)
	const isMountedRef = useRef(false)

	useEffect(() => {
		isMountedRef.current = true
		return () => {
			isMountedRef.current = false
		}
	}, [])

	async function stageFile(file: PickedFile | Promise<PickedFile>): Promise<void> {
		setIsStaging(true)
		clearError()
		try {
			const attachment = await stageAttachment(context, await file)
			// Once the form has closed, nothing else would delete the staged file.
			if (isMountedRef.current) onStaged(removeFileName(attachment))
			else await releaseAttachment(context, attachment)
		} catch (error) {
			setErrorMessage(failureMessages[toFailure(error).reason])
		}
		setIsStaging(false)
	}

	async function pickFile(source: FileSource): Promise<void> {
		const [file] = await pickFiles(source)
		if (file) await stageFile(file)
	}

	return {
		getPickerSources: (kind) => [
			{ label: "Camera", icon: "camera", onPress: () => void pickFile(`${kind}Camera`) },
			{ label: "Gallery", icon: "images", onPress: () => void pickFile(`${kind}Gallery`) },
		],
		stageFile: (file) => void stageFile(file),
		isStaging,
		errorMessage,
		clearError,
	}
}
