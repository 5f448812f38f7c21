import { applyEmulatorEnvironment, LOOPBACK_HOST, readPortOffset } from "../emulators/environment"
import { findFreePortOffsets } from "./prerequisites"
import { prepareBackend, startEmulators } from "./startEmulators"

async function startEmulatorSets(setCount: number): Promise<number[]> {
	await prepareBackend()
	const portOffsets = await findFreePortOffsets(setCount)
	await Promise.all(portOffsets.map((portOffset) => startEmulators(LOOPBACK_HOST, portOffset)))
	return portOffsets
}

/**
 * Starts `setCount` sets of emulators on free ports, unless EMULATOR_PORT_OFFSET names a running set.
 * Resolves with the port offsets, which child processes read from WORKER_PORT_OFFSETS.
 */
export async function provideEmulators(setCount: number): Promise<number[]> {
	const portOffsets = process.env.EMULATOR_PORT_OFFSET
		? [readPortOffset()]
		: await startEmulatorSets(setCount)
	applyEmulatorEnvironment(Math.min(...portOffsets))
	process.env.WORKER_PORT_OFFSETS = portOffsets.join(",")
	return portOffsets
}
