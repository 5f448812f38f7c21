// A page with the release OAuth client and one button. The dev build has the account chooser in its place.
import { maybeCompleteAuthSession } from "expo-web-browser"
import { initializeApp } from "firebase/app"
import { getFunctions } from "firebase/functions"
import { createOAuthClient } from "../../../adapters/universal/oauthClient"
import { EMULATOR_PROJECT_ID } from "../../../dev/emulators/ports"
import { WEB_RETURN_PATH } from "../../../domain/account/signInProtocol"

if (maybeCompleteAuthSession().type !== "success") {
	const oauthClient = createOAuthClient({
		functions: getFunctions(initializeApp({ projectId: EMULATOR_PROJECT_ID })),
		functionsUrl: new URLSearchParams(location.search).get("functionsUrl"),
		returnUrl: `${location.origin}${WEB_RETURN_PATH}`,
	})
	document.querySelector("button").addEventListener("click", () => {
		window.signInResult = oauthClient.authorize("apple").catch((error) => error.details)
	})
}
