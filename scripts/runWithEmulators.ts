import { invariant } from "es-toolkit"
import { runScript, startProcess, waitForExit } from "../dev/runner/processes"
import { provideEmulators } from "../dev/runner/provideEmulators"

runScript(async () => {
	const [command, ...args] = process.argv.slice(2)
	invariant(command, "Usage: runWithEmulators.ts <command> [arguments]")
	await provideEmulators(1)
	await waitForExit(startProcess(command, args))
})
