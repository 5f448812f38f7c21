const babelJest = require("babel-jest").default
const { transformSync } = require("esbuild")

/** esbuild neither strips Flow types nor hoists jest.mock calls. */
const BABEL_SOURCE_PATTERN = /@flow|jest\s*\.mock\(/

/** Uses esbuild where it can, because Babel takes minutes for the app's modules when the cache is empty. */
module.exports.createTransformer = (babelOptions) => {
	const babelTransformer = babelJest.createTransformer(babelOptions)
	return {
		process(source, path, options) {
			if (BABEL_SOURCE_PATTERN.test(source)) return babelTransformer.process(source, path, options)
			return transformSync(source, {
				sourcefile: path,
				loader: /\.(tsx?)$/.exec(path)?.[1] ?? "jsx",
				format: "cjs",
				jsx: "automatic",
				sourcemap: true,
				supported: { "dynamic-import": false },
				define: { "process.env.EXPO_OS": JSON.stringify(babelOptions?.caller?.platform ?? "") },
			})
		},
	}
}
