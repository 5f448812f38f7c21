// Serves the built sign-in functions and an identity provider on loopback. It is a separate process
// because oidc-provider is an ES module, and because the shared emulator has no provider configured.
import express from "express"
import { generateKeyPairSync } from "node:crypto"
import { once } from "node:events"
import functions from "../../../functions/build/index.js"
import { createIdentityProvider } from "./identityProvider.mts"

const app = express()
const server = app.listen(0, "127.0.0.1")
await once(server, "listening")
const origin = `http://127.0.0.1:${server.address().port}`
const functionsUrl = `${origin}/functions`

// The functions accept only an HTTPS issuer. These two overrides stand in for its TLS proxy.
const issuer = origin.replace("http:", "https:")
const nodeFetch = globalThis.fetch
globalThis.fetch = (url, options) =>
	nodeFetch(url.replace(issuer, origin), {
		...options,
		headers: { ...options.headers, "x-forwarded-proto": "https" },
	})
app.response.location = function (url) {
	return express.response.location.call(this, url.replace(issuer, origin))
}

function buildProviderSettings(provider, overrides) {
	const redirectUri = `${functionsUrl}/handleSignInRedirect/${provider}`
	return {
		issuer,
		clientId: `${provider}-client`,
		clientSecret: `${provider}-secret`,
		redirectUri,
		...overrides,
	}
}

const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" })
const privateKey = appleKeys.privateKey.export({ type: "pkcs8", format: "pem" })
const providers = {
	education: buildProviderSettings("education", {
		clientAuthMethod: "client_secret_basic",
		teacherClaim: { path: ["roles"], values: ["teacher"] },
	}),
	google: buildProviderSettings("google"),
	apple: buildProviderSettings("apple", { clientSecret: { teamId: "TEAM", keyId: "KEY", privateKey } }),
	kakao: buildProviderSettings("kakao"),
}
process.env.SIGN_IN_SETTINGS = JSON.stringify({ webAppOrigins: process.argv.slice(2), providers })

for (const name of ["startSignIn", "handleSignInRedirect", "redeemSignInCode"]) {
	app.use(`/functions/${name}`, express.json(), express.urlencoded(), functions[name])
}

const { router, ...providerCommands } = createIdentityProvider(issuer, providers, appleKeys.publicKey)
const deletionChange = { before: { get: () => null }, after: { get: () => new Date() } }
const commands = {
	...providerCommands,
	runDeletionTrigger: (userId) =>
		functions.handleDeletionRequested.run({ data: deletionChange, params: { userId } }),
	runPurgeJob: () => functions.purgeDeletedAccountsJob.run(),
}
app.post("/commands/:name", express.json(), async ({ params, body }, response) =>
	response.json({ result: await commands[params.name](body.argument) }),
)
app.use(router)

process.on("disconnect", () => process.exit())
process.send(functionsUrl)
