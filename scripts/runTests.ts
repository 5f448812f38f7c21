import { clamp } from "es-toolkit"
import { availableParallelism } from "node:os"
import { runScript, startProcess, waitForExit } from "../dev/runner/processes"
import { provideEmulators } from "../dev/runner/provideEmulators"

runScript(async () => {
	// In a run of minutes, the JVM's optimizing compiler and parallel collector cost more CPU than they save.
	process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC"
	// Each Jest worker has its own emulators, because one set runs functions one at a time.
	const portOffsets = await provideEmulators(clamp(availableParallelism() - 1, 2, 4))
	await waitForExit(startProcess("jest", [`--maxWorkers=${portOffsets.length}`, ...process.argv.slice(2)]))
})
