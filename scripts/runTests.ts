import { clamp } from "es-toolkit"
import { availableParallelism } from "node:os"
import { runScript, startProcess, waitForExit } from "../dev/runner/processes"
import { provideEmulators } from "../dev/runner/provideEmulators"

// Each Jest worker has its own emulators. The Firestore emulator can deliver concurrent commits out of
// order, and a listener on a missing document then discards that document's creation as outdated.
runScript(async () => {
	const portOffsets = await provideEmulators(clamp(availableParallelism() - 1, 2, 4))
	const env = { ...process.env, WORKER_PORT_OFFSETS: portOffsets.join(",") }
	await waitForExit(
		startProcess("jest", [`--maxWorkers=${portOffsets.length}`, ...process.argv.slice(2)], { env }),
	)
})
