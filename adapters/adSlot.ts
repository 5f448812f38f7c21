export type AdSlot = object
