import { useEffect, useEffectEvent, useState } from "react"
import type { ClassRecord } from "../../domain/records/classRecord"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSheets } from "../../hooks/useSheets"
import { useStudents } from "../../hooks/useStudents"
import { useSubscription } from "../../hooks/useSubscription"
import { parentLinksSubscription } from "../../services/roster/rosterSubscriptions"
import { describeRecordAudience } from "./describeRecordAudience"

type SharedContent = Pick<ClassRecord, "studentIds" | "text">

/** Returns a function that calls `onConfirm` at once for one student, and for several after naming every family. */
export function useAudienceConfirmation(): (record: SharedContent, onConfirm: () => void) => void {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const students = useStudents().data
	const [request, setRequest] = useState<{ record: SharedContent; onConfirm: () => void } | null>(null)
	// Loaded on demand, so that the links add nothing to the reads that open a screen.
	const links = useSubscription(parentLinksSubscription, request && { classId })
	const isReady = students !== undefined && (links.data !== undefined || links.failure !== null)

	const showRequest = useEffectEvent(() => {
		if (!request || !students) return
		showConfirmation({
			title: "Share with these families?",
			message: describeRecordAudience(request.record, students, links.data),
			confirmLabel: "Share record",
			onConfirm: request.onConfirm,
		})
		setRequest(null)
	})

	useEffect(() => {
		if (isReady) showRequest()
	}, [isReady])

	return (record, onConfirm) =>
		record.studentIds.length > 1 ? setRequest({ record, onConfirm }) : onConfirm()
}
