import { range } from "es-toolkit"
import { createServer } from "node:net"
import which from "which"
import { EXPO_PORT, getEmulatorPorts, PORT_OFFSET_LIMIT } from "../emulators/ports"

export function assertProgramInstalled(program: string, description: string): void {
	if (!which.sync(program, { nothrow: true }))
		throw new Error(`"${program}" is not on PATH. Install ${description}.`)
}

function isPortFree(port: number): Promise<boolean> {
	return new Promise((resolve) => {
		const server = createServer().once("error", () => resolve(false))
		server.listen(port, "0.0.0.0", () => server.close(() => resolve(true)))
	})
}

async function findBusyPort(ports: number[]): Promise<number | undefined> {
	const availability = await Promise.all(ports.map(isPortFree))
	return ports.find((_port, index) => !availability[index])
}

export async function assertPortsFree(ports: number[]): Promise<void> {
	const busyPort = await findBusyPort(ports)
	if (busyPort)
		throw new Error(`Port ${busyPort} is in use. Stop the program that is using it and run this again.`)
}

/** The first offsets whose ports are free and do not overlap those of `npm run dev`. */
export async function findFreePortOffsets(count: number): Promise<number[]> {
	const freeOffsets: number[] = []
	for (const portOffset of range(1, PORT_OFFSET_LIMIT)) {
		const ports = Object.values(getEmulatorPorts(portOffset))
		if (!ports.includes(EXPO_PORT) && !(await findBusyPort(ports))) freeOffsets.push(portOffset)
		if (freeOffsets.length === count) return freeOffsets
	}
	throw new Error(`Fewer than ${count} port offsets below ${PORT_OFFSET_LIMIT} have all of their ports free.`)
}
