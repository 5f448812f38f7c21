import { mapValues } from "es-toolkit"

export const EMULATOR_PROJECT_ID = "demo-bellpost"
export const EXPO_PORT = 8081

/** Browser tests store their port offset under this localStorage key for the dev entry point. */
export const PORT_OFFSET_STORAGE_KEY = "emulatorPortOffset"

/** Offsets below this value give disjoint sets of ports. */
export const PORT_OFFSET_LIMIT = 50

const BASE_PORTS = {
	auth: 9099,
	firestore: 8080,
	listenProxy: 8180,
	functions: 5001,
	hub: 4400,
	logging: 4500,
	websocket: 9150,
	inspector: 9229,
	eventarc: 9299,
	tasks: 9499,
}

export type EmulatorPorts = typeof BASE_PORTS

/** Development uses offset 0. Tests use another, so that both can run at once. */
export function getEmulatorPorts(portOffset: number): EmulatorPorts {
	return mapValues(BASE_PORTS, (port) => port + portOffset)
}
