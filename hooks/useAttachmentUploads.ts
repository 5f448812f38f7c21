import { useCallback, useEffect, useRef, useState } from "react"
import type { Failure } from "../domain/failures"
import type { Attachment } from "../domain/media/attachment"
import type { MediaItem } from "../domain/media/mediaFile"
import { logError } from "../helpers/logError"
import { toLoggedFailure } from "../helpers/toLoggedFailure"
import { discardAttachment, releaseAttachment, uploadAttachment } from "../services/media/attachments"
import type { DraftFiles } from "./useDraftFiles"
import { useSession } from "./useSession"
import { useStableValue } from "./useStableValue"

export type UploadState =
	{ status: "uploading"; progress: number } | { status: "failed"; failure: Failure } | { status: "complete" }

export interface AttachmentUploads extends Pick<DraftFiles, "isStaging" | "addFiles"> {
	getUploadState: (attachment: Attachment) => UploadState
	retryUpload: (attachment: Attachment) => void
	/** Why the item cannot be saved yet, in the user's words; null when every upload is complete. */
	blockingMessage: string | null
	/** Deletes the staged copies. Call it once the item is saved. */
	releaseFiles: () => void
	/** Deletes the staged copies, and their uploads unless an item uses them. */
	discardFiles: () => void
}

/** Uploads each staged attachment of a form. `savedAttachments` are those that `item` already has. */
export function useAttachmentUploads(
	item: MediaItem,
	attachments: Attachment[],
	savedAttachments: Attachment[],
	{ isStaging, addFiles }: DraftFiles,
): AttachmentUploads {
	const { context } = useSession()
	const stableItem = useStableValue(item)
	const startedIdsRef = useRef(new Set<string>())
	const [states, setStates] = useState<Record<string, UploadState>>({})
	const isSaved = ({ fileId }: Attachment): boolean =>
		savedAttachments.some((saved) => saved.fileId === fileId)
	const stagedAttachments = useStableValue(attachments.filter((attachment) => !isSaved(attachment)))

	const startUpload = useCallback(
		(attachment: Attachment) => {
			const setState = (state: UploadState): void =>
				setStates((current) => ({ ...current, [attachment.fileId]: state }))
			startedIdsRef.current.add(attachment.fileId)
			setState({ status: "uploading", progress: 0 })
			uploadAttachment(context, attachment, stableItem, (progress) =>
				setState({ status: "uploading", progress }),
			).then(
				() => setState({ status: "complete" }),
				(error: unknown) => setState({ status: "failed", failure: toLoggedFailure(error) }),
			)
		},
		[context, stableItem],
	)

	useEffect(() => {
		for (const attachment of stagedAttachments) {
			if (!startedIdsRef.current.has(attachment.fileId)) startUpload(attachment)
		}
	}, [stagedAttachments, startUpload])

	function getUploadState(attachment: Attachment): UploadState {
		if (isSaved(attachment)) return { status: "complete" }
		return states[attachment.fileId] ?? { status: "uploading", progress: 0 }
	}

	function getBlockingMessage(): string | null {
		const statuses = attachments.map((attachment) => getUploadState(attachment).status)
		if (statuses.includes("failed")) return "Retry or remove the files that didn't upload"
		return isStaging || statuses.includes("uploading") ? "Wait for the files to finish uploading" : null
	}

	function releaseFiles(): void {
		for (const attachment of attachments) releaseAttachment(context, attachment).catch(logError)
	}

	function discardFiles(): void {
		for (const attachment of attachments) discardAttachment(context, attachment).catch(logError)
	}

	return {
		getUploadState,
		retryUpload: startUpload,
		isStaging,
		addFiles,
		blockingMessage: getBlockingMessage(),
		releaseFiles,
		discardFiles,
	}
}
