const DefaultSequencer = require("@jest/test-sequencer").default
const { partition } = require("es-toolkit")

/** Starts the release export first. Without timings Jest starts a short file last, and this one takes minutes. */
module.exports = class ReleaseFirstSequencer extends DefaultSequencer {
	sort(tests) {
		return partition(super.sort(tests), ({ path }) => path.endsWith("bundles.test.ts")).flat()
	}
}
