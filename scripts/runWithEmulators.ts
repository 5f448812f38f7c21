import { invariant } from "es-toolkit"
import { applyEmulatorEnvironment, LOOPBACK_HOST, readPortOffset } from "../dev/emulators/environment"
import { findFreePortOffset } from "../dev/runner/prerequisites"
import { runScript, startProcess, waitForExit } from "../dev/runner/processes"
import { startEmulators } from "../dev/runner/startEmulators"

// Runs a command on its own emulators, or on the running ones that EMULATOR_PORT_OFFSET names.
runScript(async () => {
	const [command, ...args] = process.argv.slice(2)
	invariant(command, "Usage: runWithEmulators.ts <command> [arguments]")
	if (process.env.EMULATOR_PORT_OFFSET) applyEmulatorEnvironment(readPortOffset())
	else await startEmulators(LOOPBACK_HOST, await findFreePortOffset())
	await waitForExit(startProcess(command, args))
})
