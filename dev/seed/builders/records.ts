import type { ClassRecord } from "../../../domain/records/classRecord"
import { buildObservationFields, writeObservations } from "./observations"

export type RecordFields = Pick<ClassRecord, "studentIds"> & Partial<ClassRecord>

function buildRecord(fields: RecordFields): ClassRecord {
	return {
		kind: "note",
		text: "Built a paper bridge that held twelve coins.",
		attachment: null,
		...fields,
		...buildObservationFields(fields),
	}
}

/** Writes any number of records, with their students' summaries. */
export function seedRecords(classId: string, records: RecordFields[]): Promise<void> {
	const studentIds = records.flatMap((record) => record.studentIds)
	return writeObservations({ classId, itemCollection: "classRecords" }, records.map(buildRecord), studentIds)
}

export async function seedRecord(classId: string, fields: RecordFields): Promise<ClassRecord> {
	const record = buildRecord(fields)
	await seedRecords(classId, [record])
	return record
}
