import { createEntityAdapter, createSlice } from "@reduxjs/toolkit"
import { z } from "zod"
import { readStoredValue, writeStoredValue } from "../adapters/storedValues"
import type { AppThunk } from "./createAppStore"
import { setSession } from "./sessionSlice"

const adapter = createEntityAdapter<{ id: string; value: unknown }>()

/** Mirrors the small values that screens keep in the device's storage, by storage key. */
export const deviceValuesSlice = createSlice({
	name: "deviceValues",
	initialState: adapter.getInitialState(),
	reducers: { addValueIfAbsent: adapter.addOne, setValue: adapter.setOne },
	extraReducers: (builder) => builder.addCase(setSession, (state) => adapter.removeAll(state)),
	selectors: { selectDeviceValue: (state, key: string) => state.entities[key] },
})

export const { selectDeviceValue } = deviceValuesSlice.selectors

export function loadDeviceValue(key: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { dependencies }) => {
		if (selectDeviceValue(getState(), key)) return
		const value = await readStoredValue(dependencies.storage, key, z.unknown())
		dispatch(deviceValuesSlice.actions.addValueIfAbsent({ id: key, value }))
	}
}

export function saveDeviceValue(key: string, value: unknown): AppThunk<Promise<void>> {
	return (dispatch, _getState, { dependencies }) => {
		dispatch(deviceValuesSlice.actions.setValue({ id: key, value }))
		return writeStoredValue(dependencies.storage, key, value)
	}
}
