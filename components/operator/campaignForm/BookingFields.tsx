import type { ReactNode } from "react"
import { Controller, useWatch } from "react-hook-form"
import { currencySchema } from "../../../domain/ads/money"
import { formatTimeZone } from "../../../helpers/formatDate"
import { Card, DateTimeField, Divider, FormTextField, SwitchRow } from "../../ui"
import { ChipField } from "../ChipField"
import type { CampaignFormControl } from "./campaignFormSchema"

const CURRENCY_OPTIONS = currencySchema.options.map((value) => ({ value, label: value }))

interface BookingFieldsProps {
	control: CampaignFormControl
	hasImpressions: boolean
}

/** The campaign's dates, goal and price. */
export function BookingFields({ control, hasImpressions }: BookingFieldsProps): ReactNode {
	const [isHouse, timeZone] = useWatch({ control, name: ["isHouse", "timeZone"] })

	function renderDateField(name: "startDate" | "endDate", label: string, hint?: string): ReactNode {
		return (
			<Controller
				control={control}
				name={name}
				render={({ field, fieldState }) => (
					<DateTimeField
						mode="date"
						label={label}
						hint={hint}
						value={field.value}
						error={fieldState.error?.message}
						focusRef={field.ref}
						onChange={field.onChange}
					/>
				)}
			/>
		)
	}

	return (
		<Card>
			{renderDateField("startDate", "First day")}
			{renderDateField("endDate", "Last day", `Time zone: ${formatTimeZone(timeZone)}`)}
			<Divider />
			<Controller
				control={control}
				name="isHouse"
				render={({ field }) => (
					<SwitchRow
						label="House campaign"
						description="Fills unsold space, with no goal or price."
						isOn={field.value}
						isDisabled={hasImpressions}
						onChange={field.onChange}
					/>
				)}
			/>
			{!isHouse && (
				<>
					<FormTextField
						control={control}
						name="booking.impressionGoal"
						label="Impression goal"
						hint="Spread evenly over the dates"
						inputMode="numeric"
					/>
					<FormTextField
						control={control}
						name="booking.cpmMinorUnits"
						label="CPM price"
						hint={
							hasImpressions
								? "A change also reprices the impressions already delivered"
								: "For 1,000 impressions"
						}
						inputMode="decimal"
					/>
					<ChipField control={control} name="booking.currency" label="Currency" options={CURRENCY_OPTIONS} />
				</>
			)}
		</Card>
	)
}
