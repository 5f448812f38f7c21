import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { Controller, useController, useForm, type Control, type FieldPathByValue } from "react-hook-form"
import type { Slot } from "../../../domain/correspondence/correspondence"
import {
	DEFAULT_SLOT_PLAN,
	hasSlotOverlap,
	generateSlots,
	MAX_BREAK_MIN,
	MAX_SLOT_COUNT,
	MAX_SLOT_DURATION_MIN,
	MIN_SLOT_DURATION_MIN,
	slotPlanSchema,
	type SlotPlan,
} from "../../../domain/correspondence/slots"
import { formatCount } from "../../../helpers/formatText"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { useToday } from "../../../hooks/useToday"
import {
	Banner,
	BottomSheet,
	Button,
	Column,
	DateTimeField,
	Field,
	Row,
	Stepper,
	SwitchRow,
	Text,
} from "../../ui"
import { DayPicker } from "./DayPicker"

const STEP_MIN = 5

interface PlanFieldProps<Value> {
	control: Control<SlotPlan>
	name: FieldPathByValue<SlotPlan, Value>
	label: string
}

function TimeField({ control, name, label }: PlanFieldProps<string>): ReactNode {
	const { field, fieldState } = useController({ control, name })
	return (
		<Column isFlexible>
			<DateTimeField
				label={label}
				mode="time"
				value={field.value}
				error={fieldState.error?.message}
				onChange={field.onChange}
			/>
		</Column>
	)
}

function MinutesField({
	control,
	name,
	label,
	min,
	max,
}: PlanFieldProps<number> & { min: number; max: number }): ReactNode {
	const { value, onChange } = useController({ control, name }).field
	return (
		<Row gap="sm" justify="space-between">
			<Text variant="strong">{label}</Text>
			<Stepper
				label={label}
				valueText={`${value} min`}
				canDecrease={value > min}
				canIncrease={value < max}
				onStep={(direction) => onChange(value + direction * STEP_MIN)}
			/>
		</Row>
	)
}

interface SlotGeneratorSheetProps {
	isVisible: boolean
	existingSlots: Slot[]
	onAdd: (slots: Slot[]) => void
	onClose: () => void
}

/** Generates slots from days, hours, length and breaks, skipping past times and those that overlap others. */
export function SlotGeneratorSheet({
	isVisible,
	existingSlots,
	onAdd,
	onClose,
}: SlotGeneratorSheetProps): ReactNode {
	const { timeZone } = useCurrentClass()
	const today = useToday()
	const nowMs = useNow()
	const form = useForm<SlotPlan>({ resolver: zodResolver(slotPlanSchema), defaultValues: DEFAULT_SLOT_PLAN })
	const { control } = form
	const plan = form.watch()
	const slots = generateSlots(plan, timeZone).filter(
		(slot) => slot.startAt > nowMs && !existingSlots.some((existing) => hasSlotOverlap(existing, slot)),
	)
	const planError = form.formState.errors.root?.message

	function handleAdd(): void {
		if (slots.length === 0) {
			form.setError("root", { message: "No new times fit in these hours." })
		} else if (existingSlots.length + slots.length > MAX_SLOT_COUNT) {
			form.setError("root", {
				message: `A form can have up to ${MAX_SLOT_COUNT} times. Choose fewer days or hours.`,
			})
		} else {
			onAdd(slots)
			form.setValue("dates", [])
		}
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Add times"
			onClose={onClose}
			footer={
				<>
					{planError ? <Banner tone="danger" title={planError} /> : null}
					<Button
						label={slots.length > 0 ? `Add ${formatCount(slots.length, "time")}` : "Add times"}
						onPress={form.handleSubmit(handleAdd)}
					/>
				</>
			}
		>
			<Controller
				control={control}
				name="dates"
				render={({ field, fieldState }) => (
					<Field error={fieldState.error?.message}>
						<DayPicker today={today} selectedDates={field.value} onChange={field.onChange} />
					</Field>
				)}
			/>
			<Row gap="md" align="flex-start">
				<TimeField control={control} name="startTime" label="From" />
				<TimeField control={control} name="endTime" label="Until" />
			</Row>
			<MinutesField
				control={control}
				name="durationMin"
				label="Length"
				min={MIN_SLOT_DURATION_MIN}
				max={MAX_SLOT_DURATION_MIN}
			/>
			<MinutesField control={control} name="breakMin" label="Break after each" min={0} max={MAX_BREAK_MIN} />
			<SwitchRow
				label="Lunch or other long break"
				isOn={plan.hasLongBreak}
				onChange={(isOn) => form.setValue("hasLongBreak", isOn)}
			/>
			{plan.hasLongBreak && (
				<Row gap="md" align="flex-start">
					<TimeField control={control} name="longBreakStartTime" label="Break from" />
					<TimeField control={control} name="longBreakEndTime" label="Break until" />
				</Row>
			)}
		</BottomSheet>
	)
}
