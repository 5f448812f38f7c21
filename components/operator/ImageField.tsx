import { useState, type ReactNode, type Ref } from "react"
import { useFilePicker } from "../../hooks/useFilePicker"
import { useIsMountedRef } from "../../hooks/useIsMountedRef"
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

/** Stages one image, which `saveWithStagedImages` uploads or `useStagedImageCleanup` deletes. */
export function ImageField({
	fileId,
	maxDimensionPx,
	onChange,
	children,
	...field
}: ImageFieldProps): ReactNode {
	const { context } = useSession()
	const pickFiles = useFilePicker()
	const isMountedRef = useIsMountedRef()
	const [isStaging, setIsStaging] = useState(false)

	async function handlePress(): Promise<void> {
		const [photo] = await pickFiles("photoGallery")
		if (!photo) return
		setIsStaging(true)
		try {
			const image = await stageResizedPhoto(context, photo, maxDimensionPx)
			if (isMountedRef.current) onChange(image.fileId)
			else await releaseStagedImage(context, image.fileId)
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
