const { getDefaultConfig } = require("expo/metro-config")

/** Shared by the release and dev/, so that both resolve and compile modules alike. See docs/release-size.md. */
function createMetroConfig(projectRoot) {
	const config = getDefaultConfig(projectRoot)
	// Without "module", @hookform/resolvers/zod resolves to CommonJS and requires a second react-hook-form.
	config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"]
	// Expo's import transform compiles a getter function for each export; Babel's assigns a property.
	config.transformer.getTransformOptions = async (_entryPaths, { platform }) => ({
		transform: { experimentalImportSupport: platform === "web", inlineRequires: false },
	})
	return config
}

module.exports = { createMetroConfig }
