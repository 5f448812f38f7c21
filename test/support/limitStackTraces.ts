// React captures a stack trace for each element and the Admin SDK for each request. Jest's limit is 100 frames.
Error.stackTraceLimit = 10
