export const classFailureMessages = {}
