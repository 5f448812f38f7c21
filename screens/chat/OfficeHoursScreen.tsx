import { zodResolver } from "@hookform/resolvers/zod"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Controller, useForm, useWatch } from "react-hook-form"
import { OfficeHoursFields } from "../../components/chat/OfficeHoursFields"
import {
	Card,
	FormBody,
	GroupTitle,
	IconBadge,
	ListCard,
	ListRow,
	OnlineButton,
	Screen,
	SwitchRow,
} from "../../components/ui"
import { officeHoursFormSchema, type OfficeHoursForm } from "../../domain/chat/officeHours"
import type { ClassScope } from "../../domain/schemas"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { saveOfficeHours } from "../../services/chat/chatOperations"

export function OfficeHoursScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const closeScreen = useCloseScreen()
	const { classId, className, schoolClass } = useCurrentClass()
	const { control, handleSubmit } = useForm<OfficeHoursForm>({
		resolver: zodResolver(officeHoursFormSchema),
		values: {
			isEnabled: schoolClass.officeHoursStart !== null,
			start: schoolClass.officeHoursStart ?? "08:30",
			end: schoolClass.officeHoursEnd ?? "17:00",
			days: schoolClass.officeDays,
		},
		resetOptions: { keepDirtyValues: true },
	})
	const isEnabled = useWatch({ control, name: "isEnabled" })
	const save = useOperation(saveOfficeHours, {
		isFailureInline: true,
		onSuccess: () => closeScreen("Office hours saved"),
	})

	function handleSave({ start, end, days }: OfficeHoursForm): void {
		if (isEnabled) save.run({ classId, officeHoursStart: start, officeHoursEnd: end, officeDays: days })
		else
			save.run({ classId, officeHoursStart: null, officeHoursEnd: null, officeDays: schoolClass.officeDays })
	}

	return (
		<Screen title="Office hours" subtitle={className}>
			<FormBody
				failure={save.failure}
				footer={
					<OnlineButton
						label="Save"
						offlineAction="save"
						isLoading={save.isPending}
						onPress={handleSubmit(handleSave)}
					/>
				}
			>
				<Card>
					<Controller
						control={control}
						name="isEnabled"
						render={({ field }) => (
							<SwitchRow
								label="Use office hours"
								description={
									field.value
										? "Chats and calls are quiet at other times."
										: "Parents can reach you at any time."
								}
								isOn={field.value}
								onChange={field.onChange}
							/>
						)}
					/>
				</Card>
				{isEnabled && <OfficeHoursFields control={control} />}
				<GroupTitle title="Outside office hours" />
				<ListCard>
					<ListRow
						title="Messages arrive silently"
						subtitle="Parents can still write, and see when you're back."
						leading={<IconBadge icon="moon" tone="warning" />}
					/>
					<ListRow
						title="Calls don't ring"
						subtitle="They show as missed. You can still call parents."
						leading={<IconBadge icon="call" tone="success" />}
					/>
				</ListCard>
			</FormBody>
		</Screen>
	)
}
