import { useEffect, type ReactNode } from "react"
import { useSession } from "../../hooks/useSession"
import { useAppDispatch, useAppSelector } from "../../hooks/useStore"
import { subscribeToIncomingCalls } from "../../services/calls/callOperations"
import { openCall, selectCurrentCall } from "../../store/callSlice"
import { CallHost } from "./CallHost"

/** Shows the user's call above whichever screen is open. */
export function CallOverlay(): ReactNode {
	const { context } = useSession()
	const dispatch = useAppDispatch()
	const call = useAppSelector(selectCurrentCall)

	useEffect(
		() => subscribeToIncomingCalls(context, (incomingCall) => dispatch(openCall(incomingCall))),
		[context, dispatch],
	)

	return call && <CallHost key={call.callId} call={call} />
}
