import type { ReactNode } from "react"
import type { Correspondence, Slot } from "../../../domain/correspondence/correspondence"
import { getSlotEndAt } from "../../../domain/correspondence/slots"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useSession } from "../../../hooks/useSession"
import { buildCalendarFile } from "../../../lib/calendarFile"
import { showFailureToast } from "../../../lib/toast"
import { shareTextFile } from "../../../services/media/mediaFiles"
import { Button } from "../../ui"

interface CalendarButtonProps {
	form: Correspondence
	slot: Slot
	studentId: string
	studentName: string
}

export function CalendarButton({ form, slot, studentId, studentName }: CalendarButtonProps): ReactNode {
	const { context } = useSession()
	const { className, schoolClass } = useCurrentClass()

	async function shareEvent(): Promise<void> {
		const text = buildCalendarFile({
			// The UID omits the slot, so that importing a changed booking updates the first event.
			id: `${form.id}_${studentId}@bellpost`,
			summary: `${form.title}: ${studentName}`,
			description: `With ${schoolClass.teacherName}, ${className}`,
			location: schoolClass.school,
			start: new Date(slot.startAt),
			end: new Date(getSlotEndAt(slot)),
		})
		await shareTextFile(context, { name: "Consultation.ics", mime: "text/calendar", text })
	}

	return (
		<Button
			label="Add to calendar"
			icon="calendar-outline"

			isCompact
			onPress={() => void shareEvent().catch(showFailureToast)}
		/>
	)
}
