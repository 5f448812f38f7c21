import { clamp } from "es-toolkit"
import { availableParallelism } from "node:os"
import { runScript, startProcess, waitForExit } from "../dev/runner/processes"
import { provideEmulators } from "../dev/runner/provideEmulators"

// Each Jest worker has its own emulators: one set runs functions one at a time, and its listeners miss
// more updates when commits are concurrent.
runScript(async () => {
	const portOffsets = await provideEmulators(clamp(availableParallelism() - 1, 2, 4))
	const env = { ...process.env, WORKER_PORT_OFFSETS: portOffsets.join(",") }
	await waitForExit(
		startProcess("jest", [`--maxWorkers=${portOffsets.length}`, ...process.argv.slice(2)], { env }),
	)
})
