import { deleteDoc, setDoc } from "firebase/firestore"
import { entrySelectionSchema, updatePointEntriesSchema } from "../../domain/points/pointAward"
import type { PointPreset } from "../../domain/points/pointPreset"
import type { StudentGroup } from "../../domain/points/studentGroup"
import type { ClassScope } from "../../domain/schemas"
import { defineOrderedCommand } from "../callables"
import type { ServiceContext } from "../context"
import { getClassDocument } from "../references"

export const updatePointEntries = defineOrderedCommand("updatePointEntries", updatePointEntriesSchema)
export const deletePointEntries = defineOrderedCommand("deletePointEntries", entrySelectionSchema)

export function savePointPreset(
	context: ServiceContext,
	{ classId, id, ...preset }: ClassScope & PointPreset,
): Promise<void> {
	return setDoc(getClassDocument(context, classId, "pointPresets", id), preset)
}

export function saveStudentGroup(
	context: ServiceContext,
	{ classId, id, ...group }: ClassScope & StudentGroup,
): Promise<void> {
	return setDoc(getClassDocument(context, classId, "studentGroups", id), group)
}

export function deleteStudentGroup(
	context: ServiceContext,
	{ classId, id }: ClassScope & Pick<StudentGroup, "id">,
): Promise<void> {
	return deleteDoc(getClassDocument(context, classId, "studentGroups", id))
}
