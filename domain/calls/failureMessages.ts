export const callFailureMessages = {}
