import { compact } from "es-toolkit/array/compact"
import {
	articleScopeSchema,
	getArticleMediaItem,
	saveArticleSchema,
	type SaveArticleInput,
} from "../../domain/education/article"
import { defineCommand, defineOrderedCommand } from "../callables"
import type { ServiceContext } from "../context"
import { addDraftDeletion } from "../itemDrafts"
import { addRequestTime } from "../requestOrder"
import { saveWithStagedImages } from "./stagedImages"

const sendArticle = defineCommand("saveArticle", saveArticleSchema)

export const deleteArticle = addDraftDeletion(
	defineOrderedCommand("deleteArticle", articleScopeSchema),
	({ articleId }) => articleId,
)

// The request time precedes the uploads, so that a slow upload does not make this save the latest.
export const saveArticle = addRequestTime((context: ServiceContext, input: SaveArticleInput) =>
	saveWithStagedImages(context, getArticleMediaItem(input.articleId), compact([input.coverFileId]), () =>
		sendArticle(context, input),
	),
)
