import { useEffect, useState } from "react"
import type { Failure } from "../domain/failures"
import type { FileDescription } from "../domain/media/localFile"
import { toLoggedFailure } from "../helpers/toLoggedFailure"
import { getMediaUri } from "../services/media/mediaFiles"
import { useSession } from "./useSession"
import { useIsOnline } from "./useStore"

interface MediaUriState {
	uri: string | null
	failure: Failure | null
}

/** Downloads a media file if needed. A failed download is retried on reconnect and by `retry`. */
export function useMediaUri(
	fileId: string | null,
	description?: FileDescription,
): MediaUriState & { retry: () => void } {
	const { context } = useSession()
	const isOnline = useIsOnline()
	const [attemptCount, setAttemptCount] = useState(0)
	const [result, setResult] = useState<MediaUriState & { fileId: string }>()

	useEffect(() => {
		if (fileId === null) return
		let isCurrent = true
		getMediaUri(context, fileId, description).then(
			(uri) => isCurrent && setResult({ fileId, uri, failure: null }),
			(error: unknown) => isCurrent && setResult({ fileId, uri: null, failure: toLoggedFailure(error) }),
		)
		return () => {
			isCurrent = false
		}
	}, [context, fileId, description, isOnline, attemptCount])

	function retryDownload(): void {
		setResult(undefined)
		setAttemptCount(attemptCount + 1)
	}

	// A recycled list row keeps its state, so a result counts only for the file that it was loaded for.
	const current = result?.fileId === fileId ? result : undefined
	return { uri: current?.uri ?? null, failure: current?.failure ?? null, retry: retryDownload }
}
