import { useRef, useState } from "react"
import { toFailure, type Failure } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { useSession } from "../../hooks/useSession"
import { useAppDispatch } from "../../hooks/useStore"
import { showFailureToast } from "../../lib/toast"
import { reconnectFirestore } from "../../services/connectivity"
import {
	createReportFile,
	shareReportFile,
	type ExportRequest,
	type ReportFile,
} from "../../services/reports/exportReports"

interface ReportExport {
	/** From 0 to 1 while an export runs; null otherwise. */
	progress: number | null
	failure: Failure | null
	startExport: (request: ExportRequest) => void
	/** Ignores the result of the running export. */
	cancelExport: () => void
	/** Opens the share sheet with the finished file, if there is one. */
	shareFile: () => void
}

/** Unlike `useOperation`, this reports progress and applies the timeout to each request, not to the whole export. */
export function useReportExport(onFinished: () => void): ReportExport {
	const { context } = useSession()
	const dispatch = useAppDispatch()
	const activeRequestRef = useRef<ExportRequest | null>(null)
	const fileRef = useRef<ReportFile | null>(null)
	const [progress, setProgress] = useState<number | null>(null)
	const [failure, setFailure] = useState<Failure | null>(null)

	function resetExport(nextFailure: Failure | null): void {
		activeRequestRef.current = null
		setProgress(null)
		setFailure(nextFailure)
		if (nextFailure?.reason === "timeout") dispatch(reconnectFirestore())
	}

	function startExport(request: ExportRequest): void {
		const isActive = (): boolean => activeRequestRef.current === request
		activeRequestRef.current = request
		setProgress(0)
		setFailure(null)
		createReportFile(context, request, (fraction) => isActive() && setProgress(fraction)).then(
			(file) => {
				if (!isActive()) return
				fileRef.current = file
				resetExport(null)
				onFinished()
			},
			(error: unknown) => {
				logError(error)
				if (isActive()) resetExport(toFailure(error))
			},
		)
	}

	function shareFile(): void {
		if (fileRef.current) shareReportFile(context, fileRef.current).catch(showFailureToast)
		fileRef.current = null
	}

	return { progress, failure, startExport, cancelExport: () => resetExport(null), shareFile }
}
