// On the Firestore emulator, a listener on a missing document sometimes never receives its creation when
// other commits are concurrent. Jest prints the error of every retried attempt.
jest.retryTimes(3, { logErrorsBeforeRetry: true })
