import { difference } from "es-toolkit/array/difference"
import { useState, type ReactNode } from "react"
import { useController } from "react-hook-form"
import type { Slot } from "../../../domain/correspondence/correspondence"
import { groupSlotsByDate } from "../../../domain/correspondence/slots"
import { parseWallClock } from "../../../domain/time"
import { formatTime } from "../../../helpers/formatDate"
import { formatCount } from "../../../helpers/formatText"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useStudents } from "../../../hooks/useStudents"
import { Button, Card, Chip, Column, Field, IconButton, Row, Text } from "../../ui"
import { SlotGeneratorSheet } from "./SlotGeneratorSheet"

interface SlotListEditorProps {
	/** The field of the enclosing FormProvider that holds the editable slots. */
	name: "slots" | "addedSlots"
	/** Slots that parents can already book. They cannot be removed or overlapped. */
	publishedSlots: Slot[]
}

export function SlotListEditor({ name, publishedSlots }: SlotListEditorProps): ReactNode {
	const { timeZone } = useCurrentClass()
	const studentCount = useStudents().data?.length
	const { field, fieldState } = useController<Record<typeof name, Slot[]>, typeof name>({ name })
	const [isGeneratorVisible, setIsGeneratorVisible] = useState(false)
	const allSlots = [...publishedSlots, ...field.value]
	const removeSlots = (slots: Slot[]): void => field.onChange(difference(field.value, slots))

	function handleAdd(slots: Slot[]): void {
		field.onChange([...field.value, ...slots])
		setIsGeneratorVisible(false)
	}

	return (
		<Card>
			<Field label="Consultation times" error={fieldState.error?.message} focusRef={field.ref}>
				<Text variant="detail" color="secondaryText">
					{formatCount(allSlots.length, "time")}
					{studentCount ? ` for ${formatCount(studentCount, "student")}` : ""}
					{field.value.length > 0 && ". Tap one to remove it."}
				</Text>
			</Field>
			{groupSlotsByDate(field.value, timeZone).map(({ date, slots }) => {
				const dayName = parseWallClock(date).format("dddd, MMM D")
				return (
					<Column key={date}>
						<Row justify="space-between">
							<Text variant="label">{dayName}</Text>
							<IconButton
								icon="trash-outline"
								label={`Remove ${dayName}`}
								color="secondaryText"
								onPress={() => removeSlots(slots)}
							/>
						</Row>
						<Row gap="sm" canWrap>
							{slots.map((slot) => (
								<Chip
									key={slot.id}
									role="button"
									label={formatTime(slot.startAt, timeZone)}
									onPress={() => removeSlots([slot])}
								/>
							))}
						</Row>
					</Column>
				)
			})}
			<Button
				label="Add times"
				icon="add"
				variant="secondary"
				isCompact
				onPress={() => setIsGeneratorVisible(true)}
			/>
			<SlotGeneratorSheet
				isVisible={isGeneratorVisible}
				existingSlots={allSlots}
				onAdd={handleAdd}
				onClose={() => setIsGeneratorVisible(false)}
			/>
		</Card>
	)
}
