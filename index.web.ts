import { maybeCompleteAuthSession } from "expo-web-browser"
import { browserLocalPersistence } from "firebase/auth"
import { createBrowserDependencies } from "./adapters/browser/createBrowserDependencies"
import { enableSpaceActivation } from "./adapters/browser/spaceActivation"
import { WEB_RETURN_PATH } from "./domain/account/signInProtocol"
import { registerReleaseApp } from "./registerReleaseApp"

// The sign-in popup loads this bundle too. It only hands its URL to the opener, which closes it.
if (maybeCompleteAuthSession().type !== "success") {
	enableSpaceActivation()
	registerReleaseApp({
		persistence: browserLocalPersistence,
		returnUrl: `${location.origin}${WEB_RETURN_PATH}`,
		createDependencies: createBrowserDependencies,
	})
}
