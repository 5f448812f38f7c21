import { useEffect, useEffectEvent, useState } from "react"
import type { ClassRecord } from "../../domain/records/classRecord"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSheets } from "../../hooks/useSheets"
import { useStudents } from "../../hooks/useStudents"
import { useSubscription } from "../../hooks/useSubscription"
import { parentLinksSubscription } from "../../services/roster/rosterSubscriptions"
import { useMentionCheck } from "../observations/useMentionCheck"
import { formatRecordAudience } from "./formatRecordAudience"

interface SharingRequest {
	record: Pick<ClassRecord, "studentIds" | "text">
	onConfirm: () => void
	onEditText: () => void
}

/** Returns a function that checks the text for names, and then names every family of a group record. */
export function useAudienceConfirmation(): (request: SharingRequest) => void {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const students = useStudents().data
	const checkMentions = useMentionCheck()
	const [request, setRequest] = useState<SharingRequest | null>(null)
	// Loaded on demand, so that the links add nothing to the reads that open a screen.
	const links = useSubscription(parentLinksSubscription, request && { classId })
	const isReady = students !== undefined && (links.data !== undefined || links.failure !== null)

	const showRequest = useEffectEvent(() => {
		if (!request || !students) return
		setRequest(null)
		showConfirmation({
			title: "Share with these families?",
			message: formatRecordAudience(request.record.studentIds, students, links.data),
			confirmLabel: "Share record",
			onConfirm: request.onConfirm,
		})
	})

	useEffect(() => {
		if (isReady) showRequest()
	}, [isReady])

	return (nextRequest) => {
		const { record, onConfirm, onEditText } = nextRequest
		const isGroup = record.studentIds.length > 1
		checkMentions({ ...record, onConfirm: isGroup ? () => setRequest(nextRequest) : onConfirm, onEditText })
	}
}
