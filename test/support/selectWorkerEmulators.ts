import { applyEmulatorEnvironment } from "../../dev/emulators/environment"

const portOffset = process.env.WORKER_PORT_OFFSETS?.split(",")[process.env.JEST_WORKER_ID - 1]
if (portOffset) applyEmulatorEnvironment(Number(portOffset))
