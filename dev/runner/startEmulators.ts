import type { ChildProcess } from "node:child_process"
import { createWriteStream, existsSync, mkdirSync, rmSync, writeFileSync } from "node:fs"
import { createInterface } from "node:readline"
import firebaseConfig from "../../firebase.json"
import { applyEmulatorEnvironment } from "../emulators/environment"
import { startListenProxy } from "../emulators/listenProxy/listenProxy"
import { EMULATOR_PROJECT_ID, getEmulatorPorts, type EmulatorPorts } from "../emulators/ports"
import { assertPortsFree, assertProgramInstalled } from "./prerequisites"
import { startProcess, waitForExit } from "./processes"

const LOCAL_SECRETS_PATH = "functions/.secret.local"
const FUNCTIONS_DISCOVERY_TIMEOUT_SEC = 90

/** The CLI reads hosts and ports only from a configuration file in the project's root directory. */
function writeEmulatorConfig(configPath: string, host: string, ports: EmulatorPorts): void {
	const emulators = {
		auth: { host, port: ports.auth },
		firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
		functions: { host, port: ports.functions },
		hub: { port: ports.hub },
		logging: { port: ports.logging },
		eventarc: { port: ports.eventarc },
		tasks: { port: ports.tasks },
		ui: { enabled: false },
	}
	writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }))
	process.once("exit", () => rmSync(configPath, { force: true }))
}

function waitUntilReady(emulators: ChildProcess, logPath: string): Promise<void> {
	const log = createWriteStream(logPath)
	return new Promise((resolve, reject) => {
		const handleFailure = (): void =>
			reject(new Error(`The Firebase emulators failed to start. See ${logPath}.`))
		emulators.once("exit", handleFailure)
		for (const input of [emulators.stdout, emulators.stderr].filter((stream) => stream !== null)) {
			createInterface({ input }).on("line", (line) => {
				log.write(`${line}\n`)
				if (line.includes("Failed to load function definition")) handleFailure()
				if (line.includes("All emulators ready")) resolve()
			})
		}
	})
}

/** Checks the prerequisites and builds the rules and functions that `startEmulators` serves. */
export async function prepareBackend(): Promise<void> {
	assertProgramInstalled("java", "Java 17 or later")
	assertProgramInstalled("firebase", "the Firebase CLI 14: npm install --global firebase-tools@14")
	await waitForExit(startProcess("npm", ["run", "build:backend", "--silent"]))
}

/** Starts the Auth, Firestore and Functions emulators and resolves when they are ready. */
export async function startEmulators(host: string, portOffset: number): Promise<ChildProcess> {
	const ports = getEmulatorPorts(portOffset)
	await assertPortsFree(Object.values(ports))

	const configPath = `.firebase-${portOffset}.json`
	const logPath = `.cache/emulators-${portOffset}.log`
	mkdirSync(".cache", { recursive: true })
	writeEmulatorConfig(configPath, host, ports)
	// Without a local value, the emulator requests the secret from Secret Manager.
	if (!existsSync(LOCAL_SECRETS_PATH)) writeFileSync(LOCAL_SECRETS_PATH, "SIGN_IN_SETTINGS={}\n")
	applyEmulatorEnvironment(portOffset)
	console.log(`Starting the Firebase emulators (log: ${logPath})`)

	// --inspect-functions serves every function from one process. By default each function, and each
	// concurrent call, forks its own, which takes over a second and about 150 MB.
	const args = [
		"emulators:start",
		"--only=auth,firestore,functions",
		`--project=${EMULATOR_PROJECT_ID}`,
		`--config=${configPath}`,
		`--inspect-functions=${ports.inspector}`,
	]
	const emulators = startProcess("firebase", args, {
		stdio: ["ignore", "pipe", "pipe"],
		// In its own process group, the CLI gets one SIGINT from this script and none from the terminal.
		detached: true,
		env: {
			...process.env,
			FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_SEC),
			NODE_OPTIONS: `--require ${JSON.stringify(require.resolve("./disableKeepAlive"))}`,
		},
	})
	await waitUntilReady(emulators, logPath)
	await startListenProxy(host, ports)
	return emulators
}
