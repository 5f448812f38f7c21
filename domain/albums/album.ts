import { z } from "zod"
import {
	buildRequiredTextSchema,
	calendarDateSchema,
	idSchema,
	instantSchema,
	MAX_TITLE_LENGTH,
} from "../schemas"

export const albumDetailsSchema = z.object({
	title: buildRequiredTextSchema(MAX_TITLE_LENGTH, "Enter a title"),
	date: calendarDateSchema,
})
export type AlbumDetails = z.infer<typeof albumDetailsSchema>

export const albumSchema = z.object({
	id: idSchema,
	title: z.string(),
	date: z.string(),
	createdAt: instantSchema,
})
export type Album = z.infer<typeof albumSchema>

/** Written by the server. An album without photos has no summary. */
export const albumSummarySchema = z.object({ photoCount: z.int(), coverFileId: idSchema })

export type AlbumScope = { classId: string; albumId: string }
