import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Session } from "../domain/auth/user"

interface SessionState {
	isRestored: boolean
	session: Session | null
}

const initialState: SessionState = { isRestored: false, session: null }

export const sessionSlice = createSlice({
	name: "session",
	initialState,
	reducers: {
		setSession: (_state, action: PayloadAction<Session | null>) => ({
			isRestored: true,
			session: action.payload,
		}),
	},
	selectors: {
		selectSession: (state) => state.session,
		selectIsSessionRestored: (state) => state.isRestored,
	},
})

export const { setSession } = sessionSlice.actions
export const { selectSession, selectIsSessionRestored } = sessionSlice.selectors
