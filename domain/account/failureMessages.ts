export const accountFailureMessages = {}
