import { applyEmulatorEnvironment, readPortOffset } from "../emulators/environment"
import { runScript } from "./processes"

runScript(async () => {
	applyEmulatorEnvironment(readPortOffset())
	// The Admin SDK reads the emulator addresses when it is imported.
	const { seedDemoData } = await import("../seed/seedDemoData")
	await seedDemoData(Date.now())
	console.log("The demo school is seeded.")
})
