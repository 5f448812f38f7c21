export type CallTransport = object
