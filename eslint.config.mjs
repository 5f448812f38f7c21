import js from "@eslint/js"
import reactHooks from "eslint-plugin-react-hooks"
import { defineConfig, globalIgnores } from "eslint/config"
import typescript from "typescript-eslint"

const UI_LAYERS = ["navigation", "screens", "components", "hooks"]
const FIREBASE_IMPORT = {
	regex: "^(firebase|firebase-admin|firebase-functions)(/|$)",
	message: "Access Firebase through services/.",
}
const REACT_IMPORT = { regex: "^(react|expo)", message: "domain/ and functions/ run without React or Expo." }
const PLATFORM_IMPORT = {
	regex: "/adapters/(phone|browser)/",
	message: "Only entry points import platform adapters.",
}
const TOOLKIT_BARREL_IMPORT = {
	regex: "^es-toolkit(/[^/]+)?$",
	message: "Metro bundles every function of a barrel module. Import one by subpath: es-toolkit/array/sortBy.",
}

/** Forbids imports from the top-level `directories`, from dev/ and test/, and those matching `patterns`. */
function restrictImports(layer, directories, patterns = []) {
	const regex = `^(\\.\\./)+(${[...directories, "dev", "test"].join("|")})/`
	const layerPattern = { regex, message: `${layer}/ must not depend on this directory.` }
	return {
		files: [`${layer}/**`],
		rules: { "no-restricted-imports": ["error", { patterns: [layerPattern, ...patterns] }] },
	}
}

/** These pass the type check and may pass tests on Node, but throw on a phone. */
const HERMES_MISSING_PROPERTIES = [
	{ property: "toSorted" },
	{ object: "Array", property: "fromAsync" },
	{ object: "Map", property: "groupBy" },
	{ object: "Object", property: "groupBy" },
	{ object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }))

export default defineConfig(
	globalIgnores(["**/dist", ".cache", "**/.expo", "android", "ios", "functions/build"]),
	js.configs.recommended,
	typescript.configs.strict,
	{
		plugins: { "react-hooks": reactHooks },
		rules: {
			eqeqeq: "error",
			"no-nested-ternary": "error",
			"react-hooks/rules-of-hooks": "error",
			"react-hooks/exhaustive-deps": "error",
			"@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
		},
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: ["test/**", "**/*.bench.*"],
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			"@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
			"@typescript-eslint/consistent-type-imports": "error",
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
			"@typescript-eslint/no-floating-promises": "error",
			"@typescript-eslint/no-invalid-void-type": "off",
		},
	},
	{
		files: ["**/*.js", "test/**", "**/*.bench.*"],
		languageOptions: {
			globals: { module: "writable", require: "readonly", __dirname: "readonly", process: "readonly" },
		},
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: ["bench/**", "functions/**", "scripts/**", "test/**"],
		rules: { "no-restricted-properties": ["error", ...HERMES_MISSING_PROPERTIES] },
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: ["bench/**", "dev/**", "functions/**", "scripts/**", "test/**"],
		rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [TOOLKIT_BARREL_IMPORT] }] },
	},
	restrictImports("navigation", ["functions"], [FIREBASE_IMPORT, PLATFORM_IMPORT]),
	restrictImports("screens", ["navigation", "functions"], [FIREBASE_IMPORT, PLATFORM_IMPORT]),
	restrictImports("components", ["navigation", "screens", "functions"], [FIREBASE_IMPORT, PLATFORM_IMPORT]),
	restrictImports(
		"hooks",
		["navigation", "screens", "components", "functions"],
		[FIREBASE_IMPORT, PLATFORM_IMPORT],
	),
	restrictImports("services", [...UI_LAYERS, "functions"], [PLATFORM_IMPORT]),
	restrictImports("store", [...UI_LAYERS, "services", "functions"], [FIREBASE_IMPORT, PLATFORM_IMPORT]),
	restrictImports("adapters", [...UI_LAYERS, "services", "store", "functions"]),
	restrictImports("helpers", [...UI_LAYERS, "services", "store", "adapters", "functions"], [FIREBASE_IMPORT]),
	restrictImports("lib", [...UI_LAYERS, "services", "store", "adapters", "functions"]),
	restrictImports(
		"functions",
		[...UI_LAYERS, "services", "store", "adapters", "helpers", "lib"],
		[REACT_IMPORT],
	),
	restrictImports(
		"domain",
		[...UI_LAYERS, "services", "store", "adapters", "helpers", "lib", "functions"],
		[FIREBASE_IMPORT, REACT_IMPORT],
	),
)
