import { useEffect, useEffectEvent, useState } from "react"
import type { ClassRecord } from "../../domain/records/classRecord"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSheets } from "../../hooks/useSheets"
import { useStudents } from "../../hooks/useStudents"
import { useSubscription } from "../../hooks/useSubscription"
import { parentLinksSubscription } from "../../services/roster/rosterSubscriptions"
import { useMentionCheck } from "../observations/useMentionCheck"
import { describeRecordAudience } from "./describeRecordAudience"

interface SharingRequest {
	record: Pick<ClassRecord, "studentIds" | "text">
	onConfirm: () => void
	onEditText: () => void
}

/**
 * Returns a function that calls `onConfirm` at once for a record of one student. For a group record it
 * first stops a text that names a student, and then names every family.
 */
export function useAudienceConfirmation(): (request: SharingRequest) => void {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const students = useStudents().data
	const checkMentions = useMentionCheck(students ?? [])
	const [request, setRequest] = useState<SharingRequest | null>(null)
	// Loaded on demand, so that the links add nothing to the reads that open a screen.
	const links = useSubscription(parentLinksSubscription, request && { classId })
	const isReady = students !== undefined && (links.data !== undefined || links.failure !== null)

	const showRequest = useEffectEvent(() => {
		if (!request || !students) return
		setRequest(null)
		const { record, onConfirm, onEditText } = request
		const confirmFamilies = (): void =>
			showConfirmation({
				title: "Share with these families?",
				message: describeRecordAudience(record.studentIds, students, links.data),
				confirmLabel: "Share record",
				onConfirm,
			})
		checkMentions({ text: record.text, onConfirm: confirmFamilies, onEditText })
	})

	useEffect(() => {
		if (isReady) showRequest()
	}, [isReady])

	return (nextRequest) =>
		nextRequest.record.studentIds.length > 1 ? setRequest(nextRequest) : nextRequest.onConfirm()
}
