import type { ReactNode } from "react"
import { useOperation } from "../../hooks/useOperation"
import { updateProfile } from "../../services/auth/profile"
import { SwitchRow } from "../ui"

export function SoundSwitch({ isOn }: { isOn: boolean }): ReactNode {
	const save = useOperation(updateProfile, { isConcurrent: true })
	return (
		<SwitchRow
			label="Notification sound"
			description={isOn ? "Notifications play a sound" : "Notifications arrive silently"}
			icon={isOn ? "volume-high-outline" : "volume-mute-outline"}
			isOn={isOn}
			onChange={(isSoundEnabled) => save.run({ isSoundEnabled })}
		/>
	)
}
