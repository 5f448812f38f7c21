import { fromByteArray } from "base64-js"
import type { ChildSelection } from "../../domain/classes/joinClass"
import type { LocalFile } from "../../domain/media/localFile"
import {
	assertRosterFileSize,
	parsedRosterSchema,
	parseRosterFileSchema,
	type ParsedRoster,
} from "../../domain/roster/import/parsedRoster"
import {
	confirmParentLinksSchema,
	parentScopeSchema,
	unlinkParentSchema,
} from "../../domain/roster/linkChanges"
import { addStudentsSchema, updateStudentSchema, type StudentDetails } from "../../domain/roster/student"
import { studentScopeSchema, type ClassScope, type StudentScope } from "../../domain/schemas"
import { defineCommand, defineOrderedCommand, defineRequest } from "../callables"
import { joinClass } from "../classes/classOperations"
import type { ServiceContext } from "../context"

export const addStudents = defineOrderedCommand("addStudents", addStudentsSchema)
export const updateStudent = defineOrderedCommand("updateStudent", updateStudentSchema)
export const archiveStudent = defineOrderedCommand("archiveStudent", studentScopeSchema)
export const restoreStudent = defineOrderedCommand("restoreStudent", studentScopeSchema)
export const confirmParentLinks = defineOrderedCommand("confirmParentLinks", confirmParentLinksSchema)
export const unlinkParent = defineOrderedCommand("unlinkParent", unlinkParentSchema)
export const blockParent = defineOrderedCommand("blockParent", parentScopeSchema)
export const unblockParent = defineCommand("unblockParent", parentScopeSchema)

const parseRosterFile = defineRequest("parseRosterFile", parseRosterFileSchema, parsedRosterSchema)

type StudentInput = StudentScope & StudentDetails

export async function addStudent(
	context: ServiceContext,
	{ classId, studentId, ...details }: StudentInput,
): Promise<void> {
	await addStudents(context, { classId, students: [{ id: studentId, ...details }] })
}

export async function parsePickedRoster(
	context: ServiceContext,
	{ classId, file }: ClassScope & { file: LocalFile },
): Promise<ParsedRoster> {
	assertRosterFileSize(file.sizeBytes)
	const content = await context.deviceFiles.readBytes(file.uri, 0, file.sizeBytes)
	return parseRosterFile(context, { classId, fileName: file.name, contentBase64: fromByteArray(content) })
}

/** For a member. The wrong link is removed last, so that the parent stays in the class and needs no code. */
export async function linkChildren(
	context: ServiceContext,
	{ classId, wrongStudentId, ...selection }: ClassScope & ChildSelection & { wrongStudentId?: string },
): Promise<void> {
	await joinClass(context, { target: { classId }, ...selection })
	if (wrongStudentId)
		await unlinkParent(context, { classId, parentId: context.userId, studentId: wrongStudentId })
}
