import { EMULATOR_PROJECT_ID, getEmulatorPorts } from "./ports"

export const LOOPBACK_HOST = "127.0.0.1"

export function readPortOffset(): number {
	return Number(process.env.EMULATOR_PORT_OFFSET ?? 0)
}

/** Points the Admin SDK at the emulators and keeps the tools off the network, here and in child processes. */
export function applyEmulatorEnvironment(portOffset: number): void {
	const ports = getEmulatorPorts(portOffset)
	Object.assign(process.env, {
		EMULATOR_PORT_OFFSET: String(portOffset),
		GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
		FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
		FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
		METADATA_SERVER_DETECTION: "none",
		EXPO_OFFLINE: "1",
		EXPO_NO_TELEMETRY: "1",
		// The root tsconfig.json covers dev/, where Expo would generate another.
		EXPO_NO_TYPESCRIPT_SETUP: "1",
	})
}
