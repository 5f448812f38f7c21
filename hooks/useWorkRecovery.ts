import { useEffect } from "react"
import { logError } from "../helpers/logError"
import { showSkippedFilesToast } from "../lib/toast"
import { recoverTracks } from "../services/calls/openTracks"
import type { ServiceContext } from "../services/context"
import { enqueuePhoto } from "../services/media/enqueuePhoto"
import { readOriginals } from "../services/media/originals"
import { stageOriginals } from "../services/media/stageOriginals"
import type { Outbox } from "../services/outbox/outbox"
import { useSession } from "./useSession"

async function recoverPhotos(context: ServiceContext, outbox: Outbox): Promise<void> {
	const originals = (await readOriginals(context)).filter(({ target }) => target.kind !== "draft")
	const failures = await stageOriginals(context, originals, (attachment, original) =>
		enqueuePhoto(outbox, attachment, original),
	)
	if (failures.length > 0) showSkippedFilesToast(failures)
}

/** Queues the photos and call tracks that a restart, or the end of a session, kept from the outbox. */
export function useWorkRecovery(): void {
	const { context, outbox } = useSession()
	useEffect(() => {
		recoverPhotos(context, outbox).catch(logError)
		recoverTracks(context, outbox).catch(logError)
	}, [context, outbox])
}
