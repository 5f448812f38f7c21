import { applyEmulatorEnvironment } from "../../dev/emulators/environment"

const portOffset = process.env.WORKER_PORT_OFFSETS?.split(",")[process.env.JEST_WORKER_ID - 1]
// Without the emulators' addresses, the Admin SDK would look for real credentials.
if (!portOffset)
	throw new Error("WORKER_PORT_OFFSETS has no offset for this worker. Run Jest through npm test.")
applyEmulatorEnvironment(Number(portOffset))
