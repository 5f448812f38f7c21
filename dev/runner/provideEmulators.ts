import { applyEmulatorEnvironment, LOOPBACK_HOST, readPortOffset } from "../emulators/environment"
import { findFreePortOffsets } from "./prerequisites"
import { prepareBackend, startEmulators } from "./startEmulators"

/**
 * Starts `setCount` sets of emulators on free ports and resolves with their port offsets. If
 * EMULATOR_PORT_OFFSET names a running set, it resolves with that one alone.
 */
export async function provideEmulators(setCount: number): Promise<number[]> {
	if (process.env.EMULATOR_PORT_OFFSET) {
		applyEmulatorEnvironment(readPortOffset())
		return [readPortOffset()]
	}
	await prepareBackend()
	const portOffsets = await findFreePortOffsets(setCount)
	await Promise.all(portOffsets.map((portOffset) => startEmulators(LOOPBACK_HOST, portOffset)))
	return portOffsets
}
