import { fork } from "node:child_process"

/** Runs the sign-in functions with every provider configured, for the tests of one file. */
export async function startSignInServer(webAppOrigins = []) {
	const child = fork(require.resolve("./serverProcess.mts"), webAppOrigins, {
		execArgv: ["--import", "tsx"],
		// Jest gives each test file its own process.env, which a child does not inherit by default.
		env: process.env,
		silent: true,
	})
	const server = { log: "", stop: () => child.kill() }
	for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (server.log += text))
	server.functionsUrl = await new Promise((resolve, reject) => {
		child.once("message", resolve)
		child.once("close", () => reject(new Error(`the sign-in server exited:\n${server.log}`)))
	})
	/** Runs one of the `commands` in serverProcess.mts. */
	server.runCommand = async (name, argument) => {
		const response = await fetch(new URL(`/commands/${name}`, server.functionsUrl), {
			method: "POST",
			headers: { "Content-Type": "application/json", Connection: "close" },
			body: JSON.stringify({ argument }),
		})
		if (!response.ok) throw new Error(`command ${name} failed: ${await response.text()}`)
		return (await response.json()).result
	}
	return server
}
