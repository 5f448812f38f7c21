export const correspondenceFailureMessages = {}
