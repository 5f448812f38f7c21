import { difference, union } from "es-toolkit"
import { execFileSync } from "node:child_process"
import { existsSync, readFileSync } from "node:fs"
import { packages } from "../../package-lock.json"

let nativeConfig

beforeAll(() => {
	const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
		encoding: "utf8",
	})
	nativeConfig = JSON.parse(output)._internal.modResults
})

/** Gradle merges these into the app's manifest; Expo's introspection does not list them. */
function listLibraryPermissions() {
	return Object.keys(packages)
		.map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
		.filter(existsSync)
		.flatMap((path) => [
			...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
		])
		.map(([, name]) => name)
}

it("requests only the Android permissions that features need", () => {
	const entries = nativeConfig.android.manifest.manifest["uses-permission"].map((entry) => entry.$)
	const getName = (entry) => entry["android:name"]
	const removedNames = entries.filter((entry) => entry["tools:node"] === "remove").map(getName)

	const mergedNames = difference(union(entries.map(getName), listLibraryPermissions()), removedNames)

	expect(mergedNames.map((name) => name.replace("android.permission.", "")).sort()).toEqual([
		"ACCESS_NETWORK_STATE",
		"CAMERA",
		"FOREGROUND_SERVICE",
		"FOREGROUND_SERVICE_MICROPHONE",
		"INTERNET",
		"MODIFY_AUDIO_SETTINGS",
		"POST_NOTIFICATIONS",
		"RECEIVE_BOOT_COMPLETED",
		"RECORD_AUDIO",
		"VIBRATE",
		"WAKE_LOCK",
		"WRITE_EXTERNAL_STORAGE",
	])
})

it("has an iOS usage string of its own for each permission that features need", () => {
	// A build phase of expo-dev-client removes the local-network string from release builds.
	const { NSLocalNetworkUsageDescription, ...infoPlist } = nativeConfig.ios.infoPlist
	const ownText = expect.stringMatching(/^Bellpost /)

	expect(
		Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"))),
	).toEqual({
		NSCameraUsageDescription: ownText,
		NSMicrophoneUsageDescription: ownText,
		NSPhotoLibraryAddUsageDescription: ownText,
		NSPhotoLibraryUsageDescription: ownText,
	})
})

it("excludes the app's data from Android's backups and device transfers", () => {
	expect(nativeConfig.android.manifest.manifest.application[0].$).toMatchObject({
		"android:allowBackup": "false",
		"android:dataExtractionRules": "@xml/data_extraction_rules",
	})
})
