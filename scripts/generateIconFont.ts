import fullGlyphMap from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json"
import { execFileSync } from "node:child_process"
import { readFileSync, writeFileSync } from "node:fs"
import subsetFont from "subset-font"

const FULL_FONT_PATH = require.resolve("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf")
const OUTPUT_DIRECTORY = "assets/ionicons"

function listStringLiterals(): string[] {
	const gitArgs = ["grep", "--untracked", "-ohE", '"[a-z0-9-]+"', "--", "*.ts", "*.tsx", ":!test"]
	return execFileSync("git", gitArgs, { encoding: "utf8" }).replaceAll('"', "").split("\n")
}

/** Subsets Ionicons to the icons that the source names, and their outline variants, which the tab bar derives. */
async function generateIconFont(): Promise<void> {
	const usedNames = new Set(listStringLiterals().flatMap((name) => [name, `${name}-outline`]))
	const glyphs = Object.entries(fullGlyphMap).filter(([name]) => usedNames.has(name))
	const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint))
	const font = await subsetFont(readFileSync(FULL_FONT_PATH), characters)
	const glyphMapJson = JSON.stringify(Object.fromEntries(glyphs), null, "\t")
	writeFileSync(`${OUTPUT_DIRECTORY}/subset.ttf`, font)
	writeFileSync(`${OUTPUT_DIRECTORY}/glyphMap.json`, `${glyphMapJson}\n`)
}

void generateIconFont()
