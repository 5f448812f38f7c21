const ESM_PACKAGES = [
	"(jest-)?react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"firebase/",
	"@firebase",
	"@reduxjs",
	"immer",
	"react-redux",
	"@shopify/flash-list",
	"pretty-bytes",
	"nanoid",
	"uqr",
	"uuid",
]

const EMULATOR_SETUP = "<rootDir>/test/support/selectWorkerEmulators.ts"
const RETRY_SETUP = "<rootDir>/test/support/retryListenerTests.ts"

/** Runs the phone code, with the Firebase SDK's React Native build, against the emulators. */
function definePhoneProject(platform, directories) {
	const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
	return {
		...preset,
		displayName: platform,
		testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
		testEnvironment: "<rootDir>/test/support/phoneEnvironment.js",
		transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
		transformIgnorePatterns: [
			`/node_modules/(?!${ESM_PACKAGES.join("|")})`,
			...preset.transformIgnorePatterns.slice(1),
		],
		setupFiles: [
			EMULATOR_SETUP,
			...preset.setupFiles,
			"react-native-gesture-handler/jestSetup",
			"<rootDir>/test/support/nativeMocks.tsx",
		],
		setupFilesAfterEnv: ["<rootDir>/test/support/setupPhoneTests.ts", RETRY_SETUP],
	}
}

function defineNodeProject(displayName, directories) {
	return {
		displayName,
		testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
		testEnvironment: "node",
		setupFiles: [EMULATOR_SETUP],
		transform: { "\\.[jt]s$": "babel-jest" },
		// These packages are published only as ES modules.
		transformIgnorePatterns: ["/node_modules/(?!openid-client|oauth4webapi|jose|expo|pretty-bytes)"],
	}
}

module.exports = {
	projects: [
		defineNodeProject("node", ["domain", "helpers", "rules", "functions", "release"]),
		definePhoneProject("ios", ["acceptance", "screens"]),
		definePhoneProject("android", ["acceptance", "services", "adapters", "faults"]),
		{
			...defineNodeProject("pc", ["pc"]),
			setupFilesAfterEnv: [RETRY_SETUP],
			globalSetup: "<rootDir>/test/support/setupPcTests.ts",
		},
	],
	testTimeout: 90_000,
	workerIdleMemoryLimit: "1500MB",
	// The Firestore SDK leaves a 45 s timer after it is terminated.
	forceExit: true,
}
