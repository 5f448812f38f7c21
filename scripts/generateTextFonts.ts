import { range } from "es-toolkit"
import { readFileSync, writeFileSync } from "node:fs"
import subsetFont from "subset-font"

const FULL_FONT_PATHS = {
	regular: require.resolve("@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf"),
	bold: require.resolve("@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf"),
}
const OUTPUT_DIRECTORY = "assets/nunito"
/** Nunito has no glyph outside the Basic Multilingual Plane. */
const CODE_POINT_COUNT = 0x10000
/** The name table's license description and URL, which the Open Font License requires in each copy. */
const LICENSE_NAME_IDS = [13, 14]

/** Subsets Nunito to every character but Cyrillic, which then uses the system font, as Korean does. */
async function generateTextFonts(): Promise<void> {
	const characters = range(CODE_POINT_COUNT)
		.map((codePoint) => String.fromCodePoint(codePoint))
		.filter((character) => !/\p{Script=Cyrillic}/u.test(character))
		.join("")
	for (const [weight, path] of Object.entries(FULL_FONT_PATHS)) {
		const font = await subsetFont(readFileSync(path), characters, { preserveNameIds: LICENSE_NAME_IDS })
		writeFileSync(`${OUTPUT_DIRECTORY}/${weight}.ttf`, font)
	}
}

void generateTextFonts()
