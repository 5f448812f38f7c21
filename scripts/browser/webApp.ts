import { invariant } from "es-toolkit"
import { execFileSync } from "node:child_process"
import { once } from "node:events"
import { createServer } from "node:http"
import { availableParallelism } from "node:os"
import sirv from "sirv"
import { LOOPBACK_HOST } from "../../dev/emulators/environment"

export const EXPORT_DIRECTORY = "dev/dist"

interface WebAppServer {
	url: string
	close: () => void
}

/** Builds the dev entry point for the PC. */
export function exportWebApp(): void {
	// By default Metro leaves a core idle.
	const workerArgs = ["--max-workers", String(availableParallelism())]
	execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify", ...workerArgs], {
		cwd: "dev",
		stdio: "pipe",
		env: { ...process.env, NODE_ENV: "production" },
	})
}

/** Serves the last export on a free loopback port. */
export async function serveWebApp(): Promise<WebAppServer> {
	const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, dev: true })).listen(0, LOOPBACK_HOST)
	await once(server, "listening")
	const address = server.address()
	invariant(typeof address === "object" && address, "the web app server has no TCP address")
	return { url: `http://${LOOPBACK_HOST}:${address.port}`, close: () => server.close().closeAllConnections() }
}
