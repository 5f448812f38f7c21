import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

export const connectivitySlice = createSlice({
	name: "connectivity",
	initialState: { isOnline: true },
	reducers: { setIsOnline: (_state, action: PayloadAction<boolean>) => ({ isOnline: action.payload }) },
	selectors: { selectIsOnline: (state) => state.isOnline },
})

export const { setIsOnline } = connectivitySlice.actions
export const { selectIsOnline } = connectivitySlice.selectors
