import { partition } from "es-toolkit/array/partition"
import type { ReactNode } from "react"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import { formatCount } from "../../helpers/formatText"
import { useIsOnline } from "../../hooks/useStore"
import { Banner } from "../ui"
import { useUploadMenu } from "./useUploadMenu"

/** How many photos are on their way, and how many were rejected. */
export function UploadBanners({ uploads }: { uploads: OutboxItem[] }): ReactNode {
	const isOnline = useIsOnline()
	const showUploadMenu = useUploadMenu()
	const [failedUploads, queuedUploads] = partition(uploads, (upload) => upload.status === "failed")
	const queuedText = formatCount(queuedUploads.length, "photo")
	const isConnected = isOnline && queuedUploads.every((upload) => upload.failure === null)
	return (
		<>
			{queuedUploads.length > 0 && (
				<Banner
					tone="blue"
					icon="cloud-upload"
					title={isConnected ? `Uploading ${queuedText}` : `${queuedText} waiting to upload`}
					message={
						isConnected ? "You can keep using Bellpost." : "Uploading continues when the connection is back."
					}
					action={{ label: "Options", onPress: () => showUploadMenu(queuedUploads) }}
				/>
			)}
			{failedUploads.length > 0 && (
				<Banner
					tone="danger"
					title={`${formatCount(failedUploads.length, "photo")} didn't upload`}
					action={{ label: "Retry or discard", onPress: () => showUploadMenu(failedUploads) }}
				/>
			)}
		</>
	)
}
