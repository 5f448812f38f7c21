import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

export const callSlice = createSlice({
	name: "call",
	initialState: { isInCall: false },
	reducers: { setIsInCall: (_state, action: PayloadAction<boolean>) => ({ isInCall: action.payload }) },
	selectors: { selectIsInCall: (state) => state.isInCall },
})

export const { selectIsInCall } = callSlice.selectors
