import type { ReactNode } from "react"
import type { Peer } from "../../domain/calls/activeCall"
import type { ThreadScope } from "../../domain/chat/thread"
import { getFailureMessage } from "../../domain/failures"
import { usePermissionRequest } from "../../hooks/usePermissionRequest"
import { useAppDispatch, useAppSelector, useIsOnline } from "../../hooks/useStore"
import { createId } from "../../lib/createId"
import { showErrorToast } from "../../lib/toast"
import { openCall, selectIsInCall } from "../../store/callSlice"
import { IconButton } from "../ui"

interface PlaceCallButtonProps {
	scope: ThreadScope
	peer: Peer
}

/** Stays pressable while calling is unavailable, so that it can say why. */
export function PlaceCallButton({ scope, peer }: PlaceCallButtonProps): ReactNode {
	const dispatch = useAppDispatch()
	const requestPermission = usePermissionRequest()
	const isOnline = useIsOnline()
	const isInCall = useAppSelector(selectIsInCall)
	const canCall = isOnline && !isInCall

	async function handlePress(): Promise<void> {
		if (!isOnline) return showErrorToast("You're offline. Connect to the internet to call.")
		if (isInCall) return showErrorToast(getFailureMessage({ reason: "already-in-call" }))
		if (await requestPermission("microphone"))
			dispatch(openCall({ ...scope, callId: createId(), isIncoming: false, peer }))
	}

	return (
		<IconButton
			icon="call"
			label={`Call ${peer.name}`}
			color={canCall ? "primary" : "secondaryText"}
			background={canCall ? "primaryTint" : "neutralTint"}
			onPress={handlePress}
		/>
	)
}
