import { LOOPBACK_HOST, readPortOffset } from "../emulators/environment"
import { runScript, waitForExit } from "./processes"
import { prepareBackend, startEmulators } from "./startEmulators"

runScript(async () => {
	await prepareBackend()
	const emulators = await startEmulators(LOOPBACK_HOST, readPortOffset())
	console.log("The emulators are ready. Press Ctrl-C to stop them.")
	await waitForExit(emulators)
})
