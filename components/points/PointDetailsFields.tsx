import type { ReactNode } from "react"
import { useController, type Control } from "react-hook-form"
import type { PointDetails } from "../../domain/points/pointEntry"
import { FormTextField, SwitchRow } from "../ui"
import { AmountStepper } from "./AmountStepper"

interface PointDetailsFieldsProps {
	control: Control<PointDetails>
	sharingHint: string
}

export function PointDetailsFields({ control, sharingHint }: PointDetailsFieldsProps): ReactNode {
	const amount = useController({ control, name: "amount" }).field
	const shared = useController({ control, name: "shared" }).field
	return (
		<>
			<FormTextField control={control} name="reason" label="Reason" />
			<AmountStepper title="Points" amount={amount.value} onChange={amount.onChange} />
			<SwitchRow
				label="Share with parents"
				description={sharingHint}
				isOn={shared.value}
				onChange={shared.onChange}
			/>
		</>
	)
}
