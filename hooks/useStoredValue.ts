import { useCallback, useEffect, useMemo } from "react"
import type { z } from "zod"
import { getUserKey } from "../adapters/storedValues"
import { logError } from "../helpers/logError"
import { showFailureToast } from "../lib/toast"
import { loadDeviceValue, saveDeviceValue, selectDeviceValue } from "../store/deviceValuesSlice"
import { useSession } from "./useSession"
import { useAppDispatch, useAppSelector } from "./useStore"

export interface StoredValue<Value> {
	/** Undefined until loaded, and when nothing is stored. */
	value: Value | undefined
	isLoaded: boolean
	setValue: (value: Value) => void
}

/** A value that this device keeps for the signed-in account, shared by every component that names it. */
export function useStoredValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
	const dispatch = useAppDispatch()
	const key = getUserKey(useSession().userId, name)
	const entry = useAppSelector((state) => selectDeviceValue(state, key))

	useEffect(() => {
		dispatch(loadDeviceValue(key)).catch(logError)
	}, [dispatch, key])

	const value = useMemo(() => schema.safeParse(entry?.value).data, [schema, entry])
	const setValue = useCallback(
		(nextValue: Value) => void dispatch(saveDeviceValue(key, nextValue)).catch(showFailureToast),
		[dispatch, key],
	)
	return { value, isLoaded: entry !== undefined, setValue }
}
