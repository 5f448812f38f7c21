import { registerRootComponent } from "expo"
import type { AppDependencies } from "../adapters/dependencies"
import { App } from "../App"
import { AccountChooser } from "./accounts/AccountChooser"
import { ChooserOAuthClient } from "./accounts/chooserOAuthClient"
import { createFakeServices } from "./fakes/createFakeServices"

/** Starts the app with the account chooser and, for `npm run dev:fakes`, the fake services. */
export function registerDevelopmentApp(
	platformDependencies: Omit<AppDependencies, "oauthClient">,
): AppDependencies {
	const oauthClient = new ChooserOAuthClient()
	const fakeServices = process.env.EXPO_PUBLIC_USE_FAKES
		? createFakeServices(platformDependencies, platformDependencies.mediaStore)
		: {}
	const dependencies = { ...platformDependencies, ...fakeServices, oauthClient }

	registerRootComponent(() => (
		<>
			<App dependencies={dependencies} />
			<AccountChooser client={oauthClient} />
		</>
	))
	return dependencies
}
