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

const COMMON_SETUP = [
	"<rootDir>/test/support/selectWorkerEmulators.ts",
	"<rootDir>/test/support/limitStackTraces.ts",
]
// Reading a global is slow in the sandbox, so modules get these as arguments.
const INJECTED_GLOBALS = ["Array", "JSON", "Math", "Number", "Object", "Reflect", "String"]
const TRANSFORMER = "<rootDir>/test/support/transformer.js"
const SOURCE_PATTERN = "\\.[jt]sx?$"

/** Runs the phone code, with the Firebase SDK's React Native build, against the emulators. */
function definePhoneProject(platform, directories) {
	const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
	const [, babelOptions] = preset.transform[SOURCE_PATTERN]
	const transformer = [TRANSFORMER, babelOptions]
	return {
		...preset,
		displayName: platform,
		testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
		testEnvironment: "<rootDir>/test/support/phoneEnvironment.js",
		sandboxInjectedGlobals: INJECTED_GLOBALS,
		transform: { ...preset.transform, [SOURCE_PATTERN]: transformer, "\\.mjs$": transformer },
		transformIgnorePatterns: [
			`/node_modules/(?!${ESM_PACKAGES.join("|")})`,
			...preset.transformIgnorePatterns.slice(1),
		],
		setupFiles: [
			...COMMON_SETUP,
			...preset.setupFiles,
			"react-native-gesture-handler/jestSetup",
			"<rootDir>/test/support/nativeMocks.tsx",
		],
		setupFilesAfterEnv: ["<rootDir>/test/support/setupPhoneTests.ts"],
	}
}

function defineNodeProject(displayName, directories) {
	return {
		displayName,
		testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
		testEnvironment: "node",
		sandboxInjectedGlobals: INJECTED_GLOBALS,
		setupFiles: COMMON_SETUP,
		transform: { [SOURCE_PATTERN]: TRANSFORMER },
		// These packages are published only as ES modules.
		transformIgnorePatterns: ["/node_modules/(?!openid-client|oauth4webapi|jose|expo|pretty-bytes)"],
	}
}

module.exports = {
	projects: [
		defineNodeProject("node", ["domain", "helpers", "dev", "rules", "functions", "release"]),
		definePhoneProject("ios", ["acceptance", "screens"]),
		definePhoneProject("android", ["acceptance", "services", "adapters", "faults"]),
		{
			...defineNodeProject("pc", ["pc"]),
			globalSetup: "<rootDir>/test/support/setupPcTests.ts",
		},
	],
	testSequencer: "<rootDir>/test/support/testSequencer.js",
	testTimeout: 90_000,
	workerIdleMemoryLimit: "1500MB",
	// The Firestore SDK leaves a 45 s timer after it is terminated.
	forceExit: true,
}
