import { parseRosterFileSchema } from "../../../domain/roster/import/parsedRoster"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"

/** Returns the students in a CSV, TSV or XLSX file and stores nothing. */
export const parseRosterFile = defineCallable(
	parseRosterFileSchema,
	async ({ classId, fileName, contentBase64 }, user) => {
		await assertClassTeacher(user.id, classId)
		// Imported on demand, so that the parsers add nothing to the cold start of other functions.
		const { readRosterFile } = await import("./readRosterFile")
		return readRosterFile(fileName, Buffer.from(contentBase64, "base64"))
	},
	{ memory: "1GiB" },
)
