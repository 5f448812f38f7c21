import type { FirebaseSettings } from "./firebase"

function requireSetting(name: string, value: string | undefined): string {
	if (!value) throw new Error(`environment variable ${name} is not set`)
	return value
}

// Expo inlines a variable only where it is written out as process.env.EXPO_PUBLIC_NAME.
export function readFirebaseSettings(): FirebaseSettings {
	return {
		options: {
			apiKey: requireSetting("EXPO_PUBLIC_FIREBASE_API_KEY", process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
			projectId: requireSetting(
				"EXPO_PUBLIC_FIREBASE_PROJECT_ID",
				process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
			),
			appId: requireSetting("EXPO_PUBLIC_FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
		},
		functionsRegion: requireSetting("EXPO_PUBLIC_FUNCTIONS_REGION", process.env.EXPO_PUBLIC_FUNCTIONS_REGION),
	}
}

/** Origin of the hosted PC build. */
export function readWebAppUrl(): string {
	return requireSetting("EXPO_PUBLIC_WEB_APP_URL", process.env.EXPO_PUBLIC_WEB_APP_URL)
}
