import { useEffect, useEffectEvent, useState } from "react"
import type { ClassRecord } from "../../domain/records/classRecord"
import { findMentionedStudents } from "../../domain/records/mentionedStudents"
import { formatList } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSheets } from "../../hooks/useSheets"
import { useStudents } from "../../hooks/useStudents"
import { useSubscription } from "../../hooks/useSubscription"
import { parentLinksSubscription } from "../../services/roster/rosterSubscriptions"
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
	const { showMenu, showConfirmation } = useSheets()
	const students = useStudents().data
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
		const mentionedNames = findMentionedStudents(record.text, students).map(({ label }) => label)
		if (mentionedNames.length === 0) return confirmFamilies()
		showMenu({
			title: "Take the names out first",
			message: `Your text names ${formatList(mentionedNames)}, and other children's families would read it.`,
			actions: [
				{ label: "Edit the text", icon: "pencil", onPress: onEditText },
				{
					label: "It doesn't name a student",
					description: "The word means something else here.",
					icon: "checkmark",
					onPress: confirmFamilies,
				},
			],
		})
	})

	useEffect(() => {
		if (isReady) showRequest()
	}, [isReady])

	return (nextRequest) =>
		nextRequest.record.studentIds.length > 1 ? setRequest(nextRequest) : nextRequest.onConfirm()
}
