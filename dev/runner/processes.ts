import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process"
import { once } from "node:events"

const runningProcesses = new Set<ChildProcess>()

/** Starts a process that `runScript` stops on exit. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
	const child = spawn(command, args, { stdio: "inherit", ...options })
	runningProcesses.add(child)
	for (const event of ["exit", "error"]) child.once(event, () => runningProcesses.delete(child))
	return child
}

/** Rejects unless the process exits with code 0. */
export async function waitForExit(child: ChildProcess): Promise<void> {
	const [code, signal] = await once(child, "exit")
	if (code !== 0)
		throw new Error(`"${child.spawnargs.slice(0, 3).join(" ")}" exited with ${signal ?? `code ${code}`}.`)
}

async function stopProcessesAndExit(exitCode: number): Promise<never> {
	const exits = [...runningProcesses].map((child) => {
		// A second SIGINT makes the Firebase CLI exit without stopping its emulators.
		if (!child.killed) child.kill("SIGINT")
		return once(child, "exit")
	})
	await Promise.all(exits)
	process.exit(exitCode)
}

/** Runs a script's main function. On completion, failure or a signal, it stops every started process. */
export function runScript(main: () => Promise<void>): void {
	let isInterrupted = false
	for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
		process.on(signal, () => {
			isInterrupted = true
			void stopProcessesAndExit(130)
		})
	}
	main().then(
		() => stopProcessesAndExit(0),
		(error: unknown) => {
			if (!isInterrupted) console.error(error instanceof Error ? error.message : error)
			return stopProcessesAndExit(1)
		},
	)
}
