import { createEntityAdapter, createSlice } from "@reduxjs/toolkit"
import type { OutboxItem } from "../domain/outbox/outboxItem"
import { setSession } from "./sessionSlice"

const adapter = createEntityAdapter<OutboxItem>({
	sortComparer: (first, second) => first.sequence - second.sequence,
})

export const outboxSlice = createSlice({
	name: "outbox",
	initialState: adapter.getInitialState(),
	reducers: {
		addOutboxItems: adapter.setMany,
		updateOutboxItem: adapter.updateOne,
		removeOutboxItems: adapter.removeMany,
	},
	extraReducers: (builder) => builder.addCase(setSession, (state) => adapter.removeAll(state)),
	selectors: { selectOutboxItems: adapter.getSelectors().selectAll },
})

export const { addOutboxItems, updateOutboxItem, removeOutboxItems } = outboxSlice.actions
export const { selectOutboxItems } = outboxSlice.selectors
