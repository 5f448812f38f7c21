import { uniqBy } from "es-toolkit/array/uniqBy"
import { attempt } from "es-toolkit/util/attempt"
import { z } from "zod"

/** Limit for a notice body, text answer, note, record text or chat message. */
export const MAX_TEXT_LENGTH = 5000
export const MAX_TITLE_LENGTH = 100
export const MAX_NAME_LENGTH = 60

/** A Firestore document ID. It excludes "/", so an ID cannot change the path that it is placed in. */
export const idSchema = z.string().regex(/^[\w-]{1,256}$/)

/** Epoch milliseconds. Stored in Firestore as a timestamp. */
export const instantSchema = z.number().min(0).max(Date.UTC(9999, 0))

/** YYYY-MM-DD. */
export const calendarDateSchema = z.iso.date("Choose a date")

/** HH:mm on a 24-hour clock. */
export const clockTimeSchema = z.iso.time({ precision: -1, error: "Choose a time" })

function isTimeZone(timeZone: string): boolean {
	const [rangeError] = attempt(() => new Intl.DateTimeFormat("en-US", { timeZone }))
	return rangeError === null
}

export const timeZoneSchema = z.string().refine(isTimeZone)

export const classScopeSchema = z.object({ classId: idSchema })
export type ClassScope = z.infer<typeof classScopeSchema>

export const studentScopeSchema = classScopeSchema.extend({ studentId: idSchema })
export type StudentScope = z.infer<typeof studentScopeSchema>

export function buildTextSchema(maxLength: number): z.ZodString {
	return z
		.string()
		.trim()
		.max(maxLength, `Use ${maxLength.toLocaleString("en-US")} characters or fewer`)
}

export function buildRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
	return buildTextSchema(maxLength).min(1, emptyMessage)
}

export function hasUniqueIds(items: { id: string }[]): boolean {
	return uniqBy(items, (item) => item.id).length === items.length
}
