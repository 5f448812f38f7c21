import { connectAuthEmulator, type Persistence } from "firebase/auth"
import { connectFirestoreEmulator } from "firebase/firestore"
import { connectFirestoreEmulator as connectRestFirestoreEmulator } from "firebase/firestore/lite"
import { connectFunctionsEmulator } from "firebase/functions"
import type { Backend } from "../../adapters/dependencies"
import { createFirebaseClients } from "../../lib/firebase"
import { EMULATOR_PROJECT_ID, EXPO_PORT, getEmulatorPorts } from "./ports"

interface EmulatorAddress {
	host: string
	portOffset: number
	appName?: string
}

export function createEmulatorBackend(
	{ host, portOffset, appName }: EmulatorAddress,
	persistence: Persistence,
): Backend {
	const options = { projectId: EMULATOR_PROJECT_ID, apiKey: "emulator" }
	const clients = createFirebaseClients({ options, functionsRegion: "us-central1", appName }, persistence)
	const ports = getEmulatorPorts(portOffset)
	connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true })
	connectFirestoreEmulator(clients.firestore, host, ports.listenProxy)
	connectRestFirestoreEmulator(clients.restFirestore, host, ports.firestore)
	connectFunctionsEmulator(clients.functions, host, ports.functions)
	return { ...clients, webAppUrl: `http://${host}:${EXPO_PORT}` }
}
