import { useIsFocused } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { useAppSelector } from "../../hooks/useStore"
import { showErrorToast } from "../../lib/toast"
import { selectIsInCall } from "../../store/callSlice"

let deactivateLastPlayer: (() => void) | undefined

/** Stops whichever audio or video is playing. */
export function deactivateAllPlayers(): void {
	deactivateLastPlayer?.()
}

interface PlayerActivation {
	isActive: boolean
	activatePlayer: () => void
	deactivatePlayer: () => void
}

/** At most one audio or video player is active, and none during a call or on a screen without focus. */
export function usePlayerActivation(): PlayerActivation {
	const isInCall = useAppSelector(selectIsInCall)
	const isFocused = useIsFocused()
	const [isActive, setIsActive] = useState(false)
	const deactivatePlayer = useCallback(() => setIsActive(false), [])
	if (isActive && (isInCall || !isFocused)) deactivatePlayer()

	function activatePlayer(): void {
		if (isInCall) return showErrorToast("You can play this after the call.")
		deactivateAllPlayers()
		deactivateLastPlayer = deactivatePlayer
		setIsActive(true)
	}

	return { isActive, activatePlayer, deactivatePlayer }
}
