import { readFirebaseSettings } from "../../lib/releaseSettings"

it("names the missing environment variable", () => {
	jest.replaceProperty(process, "env", { EXPO_PUBLIC_FIREBASE_API_KEY: "key" })

	expect(readFirebaseSettings).toThrow("environment variable EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set")
})
