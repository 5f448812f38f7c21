import { networkInterfaces } from "node:os"
import { parseArgs } from "node:util"
import { EXPO_PORT } from "../emulators/ports"
import { assertPortsFree } from "./prerequisites"
import { runScript, startProcess, waitForExit } from "./processes"
import { prepareBackend, startEmulators } from "./startEmulators"

/** A phone on the same network must reach the emulators. */
const ALL_INTERFACES_HOST = "0.0.0.0"

function getLanAddress(): string {
	const addresses = Object.values(networkInterfaces()).flat()
	return addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ?? "localhost"
}

function printInstructions(): void {
	console.log(`
Bellpost is running with a demo school. Any sign-in button opens the account chooser.

  PC     http://localhost:${EXPO_PORT}
  Phone  Open the Bellpost development build and enter http://${getLanAddress()}:${EXPO_PORT}
         (build it once with "npx expo run:android --no-bundler" or "npx expo run:ios --no-bundler")

Press Ctrl-C to stop everything.
`)
}

runScript(async () => {
	const { values } = parseArgs({ options: { fakes: { type: "boolean" } } })
	await assertPortsFree([EXPO_PORT])
	await prepareBackend()
	const emulators = await startEmulators(ALL_INTERFACES_HOST, 0)
	await waitForExit(startProcess("npm", ["run", "seed", "--silent"]))

	const env = {
		...process.env,
		...(values.fakes && { EXPO_PUBLIC_USE_FAKES: "1" }),
		...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
	}
	const expo = startProcess(
		"expo",
		["start", "dev", "--dev-client", "--scheme", "bellpost", "--port", String(EXPO_PORT)],
		{ env },
	)
	printInstructions()

	// The Admin SDK reads the emulator addresses when it is imported.
	const { runScheduledJobs } = await import("./scheduledJobs")
	await Promise.race([waitForExit(emulators), waitForExit(expo), runScheduledJobs()])
})
