import { LOOPBACK_HOST, readPortOffset } from "./environment"
import { getEmulatorPorts } from "./ports"

async function sendHubCommand(command: string): Promise<void> {
	const url = `http://${LOOPBACK_HOST}:${getEmulatorPorts(readPortOffset()).hub}/functions/${command}`
	const response = await fetch(url, { method: "PUT" })
	if (!response.ok) throw new Error(`emulator hub command ${command} failed with status ${response.status}`)
}

/** Runs a bulk load with Firestore triggers disabled, so that past events send no notifications. */
export async function runWithoutTriggers<Result>(loadData: () => Promise<Result>): Promise<Result> {
	await sendHubCommand("disableBackgroundTriggers")
	try {
		return await loadData()
	} finally {
		await sendHubCommand("enableBackgroundTriggers")
	}
}
