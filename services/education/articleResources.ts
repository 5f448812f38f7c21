import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import { withTimeout } from "es-toolkit/promise/withTimeout"
import { Asset } from "expo-asset"
import type { ArticleResources } from "../../helpers/articleDocument"
import type { ServiceContext } from "../context"
import { getMediaUri, readDataUri } from "../media/mediaFiles"

/** The text waits this long for its resources. Adding one later would reload the page under the reader. */
const RESOURCE_TIMEOUT_MS = 1500

const FONT_MODULES = [
	{ weight: 400, fontModule: Nunito_400Regular },
	{ weight: 700, fontModule: Nunito_700Bold },
]

let cachedFontFaces: ArticleResources["fontFaces"] | undefined

/** A web view cannot use the fonts that the app has loaded. */
async function loadFontFaces(context: ServiceContext): Promise<ArticleResources["fontFaces"]> {
	cachedFontFaces ??= await Promise.all(
		FONT_MODULES.map(async ({ weight, fontModule }) => {
			const asset = await Asset.fromModule(fontModule).downloadAsync()
			return { weight, uri: await readDataUri(context, asset.localUri ?? asset.uri, "font/ttf") }
		}),
	)
	return cachedFontFaces
}

async function loadCover(context: ServiceContext, fileId: string | null): Promise<string | null> {
	return fileId && readDataUri(context, await getMediaUri(context, fileId), "image/jpeg")
}

/** Leaves out a resource that fails or is slow, so that the text can always be read. */
export async function loadArticleResources(
	context: ServiceContext,
	coverFileId: string | null,
): Promise<ArticleResources> {
	const [cover, fontFaces] = await Promise.allSettled([
		withTimeout(() => loadCover(context, coverFileId), RESOURCE_TIMEOUT_MS),
		withTimeout(() => loadFontFaces(context), RESOURCE_TIMEOUT_MS),
	])
	return {
		coverUri: cover.status === "fulfilled" ? cover.value : null,
		fontFaces: fontFaces.status === "fulfilled" ? fontFaces.value : [],
	}
}
