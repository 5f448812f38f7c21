import { useEffect, useRef, type RefObject } from "react"

export function useIsMountedRef(): RefObject<boolean> {
	const isMountedRef = useRef(false)
	useEffect(() => {
		isMountedRef.current = true
		return () => {
			isMountedRef.current = false
		}
	}, [])
	return isMountedRef
}
