import { readFileSync } from "node:fs"
import { exportRelease, getReleasePaths } from "../../scripts/exportRelease"

const EXPORT_TIMEOUT_MS = 900_000

beforeAll(() => exportRelease(["ios", "android"], ["--source-maps"]), EXPORT_TIMEOUT_MS)

function listSources(platform) {
	return JSON.parse(readFileSync(`${getReleasePaths(platform).bundlePath}.map`, "utf8")).sources
}

function listProjectSources(platform) {
	return listSources(platform).filter((source) => !source.includes("node_modules"))
}

describe.each(["ios", "android"])("the %s release bundle", (platform) => {
	it("is Hermes bytecode", () => {
		expect(getReleasePaths(platform).bundlePath).toMatch(/\.hbc$/)
	})

	it("holds the phone adapters", () => {
		expect(listProjectSources(platform)).toContain("/adapters/phone/createPhoneDependencies.ts")
	})

	it("holds one build of react-hook-form", () => {
		expect(listSources(platform).filter((source) => source.includes("/react-hook-form/"))).toHaveLength(1)
	})

	it("holds no dev, test, server or browser module", () => {
		const excludedPattern = /^\/(dev|test|bench|scripts|functions|adapters\/browser)\//

		expect(listProjectSources(platform).filter((source) => excludedPattern.test(source))).toEqual([])
	})
})
