export const rosterFailureMessages = {}
