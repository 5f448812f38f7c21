import { useEffect, useState } from "react"
import { MINUTE_MS } from "../domain/time"

/** The device's time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
	const [nowMs, setNowMs] = useState(Date.now)
	useEffect(() => {
		const timer = setInterval(() => setNowMs(Date.now()), intervalMs)
		return () => clearInterval(timer)
	}, [intervalMs])
	return nowMs
}
