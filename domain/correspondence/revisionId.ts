const REVISION_ID_PATTERN = /^(.+)_(\d+)$/

/** `sequence` orders the requests of one run of the app, which `processId` identifies. */
export function formatRevisionId(processId: string, sequence: number): string {
	return `${processId}_${sequence}`
}

/** Whether the same run of the app made `currentRevisionId` after `revisionId`. */
export function isRevisionSuperseded(revisionId: string, currentRevisionId: string): boolean {
	const [, processId, sequence] = REVISION_ID_PATTERN.exec(revisionId) ?? []
	const [, currentProcessId, currentSequence] = REVISION_ID_PATTERN.exec(currentRevisionId) ?? []
	return processId === currentProcessId && Number(sequence) < Number(currentSequence)
}
