import { difference } from "es-toolkit/array/difference"
import { useEffect } from "react"
import type { FieldValues, UseFormReturn } from "react-hook-form"
import { logError } from "../../helpers/logError"
import { useSession } from "../../hooks/useSession"
import { releaseStagedImage } from "../../services/operator/stagedImages"

/** Deletes the staged copy of each image that leaves the form: replaced, removed or discarded with the draft. */
export function useStagedImageCleanup<Values extends FieldValues, Output>(
	form: UseFormReturn<Values, unknown, Output>,
	getFileIds: (values: NoInfer<Values>) => string[],
): void {
	const { context } = useSession()
	useEffect(() => {
		let previousIds = getFileIds(form.getValues())
		return form.subscribe({
			formState: { values: true },
			callback({ values }) {
				const fileIds = getFileIds(values)
				for (const fileId of difference(previousIds, fileIds))
					releaseStagedImage(context, fileId).catch(logError)
				previousIds = fileIds
			},
		})
	}, [form, context, getFileIds])
}
