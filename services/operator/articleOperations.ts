import { compact } from "es-toolkit"
import {
	articleScopeSchema,
	getArticleMediaItem,
	saveArticleSchema,
	type SaveArticleInput,
} from "../../domain/education/article"
import { defineCommand } from "../callables"
import type { ServiceContext } from "../context"
import { saveWithStagedImages } from "./stagedImages"

const sendArticle = defineCommand("saveArticle", saveArticleSchema)

export const deleteArticle = defineCommand("deleteArticle", articleScopeSchema)

export function saveArticle(context: ServiceContext, input: SaveArticleInput): Promise<void> {
	return saveWithStagedImages(
		context,
		getArticleMediaItem(input.articleId),
		compact([input.coverFileId]),
		() => sendArticle(context, input),
	)
}
