import { registerRootComponent } from "expo"
import type { Persistence } from "firebase/auth"
import type { AppDependencies, Backend } from "./adapters/dependencies"
import { createOAuthClient } from "./adapters/universal/oauthClient"
import { App } from "./App"
import { createFirebaseClients } from "./lib/firebase"
import { readFirebaseSettings, readWebAppUrl } from "./lib/releaseSettings"

interface ReleasePlatform {
	persistence: Persistence
	/** Where the browser returns to after sign-in. */
	returnUrl: string
	createDependencies: (backend: Backend) => Omit<AppDependencies, "oauthClient">
}

/** Starts the app on the configured Firebase project. Throws an error that names a missing setting. */
export function registerReleaseApp({
	persistence,
	returnUrl,
	createDependencies,
}: ReleasePlatform): AppDependencies {
	const settings = readFirebaseSettings()
	const webAppUrl = readWebAppUrl()
	const clients = createFirebaseClients(settings, persistence)
	const functionsUrl = `https://${settings.functionsRegion}-${settings.options.projectId}.cloudfunctions.net`
	const dependencies = {
		...createDependencies({ ...clients, webAppUrl }),
		oauthClient: createOAuthClient({ functions: clients.functions, functionsUrl, returnUrl }),
	}
	registerRootComponent(() => <App dependencies={dependencies} />)
	return dependencies
}
