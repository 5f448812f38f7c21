import { GrpcStatus } from "firebase-admin/firestore"
import { firestore } from "../../functions/src/admin"

// When concurrent transactions deadlock during a read, the SDK retries Firestore's error but not the emulator's.
const EMULATOR_ERROR_DETAILS = "Transaction is invalid or closed."

const runTransaction = firestore.runTransaction.bind(firestore)

firestore.runTransaction = (updateFunction, options) =>
	runTransaction(async (transaction) => {
		try {
			return await updateFunction(transaction)
		} catch (error) {
			if (error.details === EMULATOR_ERROR_DETAILS) error.code = GrpcStatus.ABORTED
			throw error
		}
	}, options)
