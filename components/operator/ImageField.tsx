import { useState, type ReactNode, type Ref } from "react"
import { logError } from "../../helpers/logError"
import { useFilePicker } from "../../hooks/useFilePicker"
import { useSession } from "../../hooks/useSession"
import { showFailureToast } from "../../lib/toast"
import { stageResizedPhoto } from "../../services/media/attachments"
import { releaseStagedImage } from "../../services/operator/stagedImages"
import { Button, Field } from "../ui"

interface ImageFieldProps {
	label: string
	hint: string
	fileId: string | null
	maxDimensionPx: number
	isOptional?: boolean
	error?: string
	focusRef?: Ref<{ focus: () => void }>
	onChange: (fileId: string) => void
	/** A preview of the image. */
	children?: ReactNode
}

/** Stages one image on the device. `saveWithStagedImages` uploads it when the form is saved. */
export function ImageField({
	fileId,
	maxDimensionPx,
	onChange,
	children,
	...field
}: ImageFieldProps): ReactNode {
	const { context } = useSession()
	const pickFiles = useFilePicker()
	const [isStaging, setIsStaging] = useState(false)

	async function handlePress(): Promise<void> {
		const [photo] = await pickFiles("photoGallery")
		if (!photo) return
		setIsStaging(true)
		try {
			onChange((await stageResizedPhoto(context, photo, maxDimensionPx)).fileId)
			if (fileId) releaseStagedImage(context, fileId).catch(logError)
		} catch (error) {
			showFailureToast(error)
		}
		setIsStaging(false)
	}

	return (
		<Field {...field}>
			{children}
			<Button
				label={`${fileId ? "Replace" : "Choose"} ${field.label.toLowerCase()}`}
				icon="image"
				variant="secondary"
				isCompact
				isLoading={isStaging}
				onPress={() => void handlePress()}
			/>
		</Field>
	)
}
