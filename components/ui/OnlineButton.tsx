import type { ReactNode } from "react"
import { useIsOnline } from "../../hooks/useStore"
import { Button, type ButtonProps } from "./Button"
import { Column } from "./Stack"
import { Text } from "./Text"

interface OnlineButtonProps extends ButtonProps {
	/** Completes the sentence "Connect to the internet to …". */
	offlineAction: string
}

/** The submit button of an online-only form: disabled offline, with the reason. */
export function OnlineButton({ offlineAction, isDisabled, ...props }: OnlineButtonProps): ReactNode {
	const isOnline = useIsOnline()
	return (
		<Column gap="sm">
			{!isOnline && (
				<Text
					variant="detail"
					color="secondaryText"
					isCentered
				>{`You're offline. Connect to the internet to ${offlineAction}.`}</Text>
			)}
			<Button {...props} isDisabled={isDisabled || !isOnline} />
		</Column>
	)
}
