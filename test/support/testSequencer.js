const DefaultSequencer = require("@jest/test-sequencer").default
const { sortBy } = require("es-toolkit")

/** The emulator scans its whole database for each query, so the suites with the most queries run early. */
const PROJECT_ORDER = ["ios", "android", "pc", "node"]

module.exports = class TestSequencer extends DefaultSequencer {
	sort(tests) {
		return sortBy(super.sort(tests), [
			// The release export takes minutes, and without timings Jest would start its short file last.
			({ path }) => (path.endsWith("bundles.test.ts") ? 0 : 1),
			({ context }) => PROJECT_ORDER.indexOf(context.config.displayName.name),
		])
	}
}
