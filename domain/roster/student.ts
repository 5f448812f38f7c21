import { range } from "es-toolkit/math/range"
import { z } from "zod"
import { AppError } from "../failures"
import {
	buildRequiredTextSchema,
	classScopeSchema,
	hasUniqueIds,
	idSchema,
	MAX_NAME_LENGTH,
	studentScopeSchema,
} from "../schemas"

export const MAX_STUDENTS_PER_CLASS = 100
export const MAX_STUDENT_NUMBER = 999

export const studentSchema = z.object({
	id: idSchema,
	name: z.string(),
	number: z.int(),
	archived: z.boolean(),
})
export type Student = z.infer<typeof studentSchema>

export interface LabeledStudent extends Student {
	/** The result of `getStudentLabel`. */
	label: string
}

/** Composes accents and Hangul, drops invisible characters and collapses whitespace. */
export function normalizeStudentName(name: string): string {
	return name
		.normalize("NFC")
		.replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, "")
		.replace(/\s+/g, " ")
		.trim()
}

const NUMBER_MESSAGE = `Enter a number from 1 to ${MAX_STUDENT_NUMBER}`
const studentNumberSchema = z
	.int(NUMBER_MESSAGE)
	.min(1, NUMBER_MESSAGE)
	.max(MAX_STUDENT_NUMBER, NUMBER_MESSAGE)

const studentDetailsSchema = z.object({
	name: z
		.string()
		.overwrite(normalizeStudentName)
		.pipe(buildRequiredTextSchema(MAX_NAME_LENGTH, "Enter the student's name")),
	number: studentNumberSchema,
})
export type StudentDetails = z.infer<typeof studentDetailsSchema>

/** The details with the number as typed. */
export const studentFormSchema = studentDetailsSchema.extend({
	number: z.string().transform(Number).pipe(studentNumberSchema),
})

export const addStudentsSchema = classScopeSchema.extend({
	students: z
		.array(studentDetailsSchema.extend({ id: idSchema }))
		.min(1)
		.refine(hasUniqueIds, "student IDs must be unique"),
})

export const updateStudentSchema = studentScopeSchema.extend(studentDetailsSchema.shape)

export function assertNumberUnused(number: number, classmates: Pick<Student, "number">[]): void {
	if (classmates.some((classmate) => classmate.number === number))
		throw new AppError("student-number-taken", `number ${number} is in use`, `No. ${number}`)
}

export function assertClassSize(studentCount: number): void {
	if (studentCount > MAX_STUDENTS_PER_CLASS)
		throw new AppError("class-full", `studentCount ${studentCount} exceeds ${MAX_STUDENTS_PER_CLASS}`)
}

/** One more than the highest number, or the lowest unused number once that would exceed the limit. */
export function getNextStudentNumber(usedNumbers: number[]): number {
	const nextNumber = Math.max(0, ...usedNumbers) + 1
	if (nextNumber <= MAX_STUDENT_NUMBER) return nextNumber
	return range(1, MAX_STUDENT_NUMBER).find((number) => !usedNumbers.includes(number)) ?? MAX_STUDENT_NUMBER
}

export function isSameStudentName(name: string, otherName: string): boolean {
	return name.trim().toLowerCase() === otherName.trim().toLowerCase()
}

export function hasDuplicateName(student: StudentDetails, classmates: StudentDetails[]): boolean {
	return classmates.some(
		({ name, number }) => number !== student.number && isSameStudentName(name, student.name),
	)
}

/** The student's name, followed by the number when a classmate has the same name. */
export function getStudentLabel(student: StudentDetails, classmates: StudentDetails[]): string {
	return hasDuplicateName(student, classmates) ? `${student.name} (No. ${student.number})` : student.name
}
