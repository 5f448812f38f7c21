import { isEqual } from "es-toolkit/predicate/isEqual"
import { useState } from "react"

/** Keeps the same reference for as long as `value` stays deeply equal. */
export function useStableValue<Value>(value: Value): Value {
	const [stableValue, setStableValue] = useState(value)
	if (isEqual(stableValue, value)) return stableValue
	setStableValue(value)
	return value
}
