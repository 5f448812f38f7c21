export const adFailureMessages = {}
