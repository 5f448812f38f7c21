// The Firestore emulator can deliver a trigger's commit and a test's out of order, after which a listener
// on a missing document never sees its creation. Jest prints the error of every retried attempt.
jest.retryTimes(2, { logErrorsBeforeRetry: true })
