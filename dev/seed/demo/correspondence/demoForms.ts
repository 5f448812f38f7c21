import { invariant, uniqBy } from "es-toolkit"
import type { CorrespondenceContent } from "../../../../domain/correspondence/correspondence"
import { buildTemplateContent, findTemplate } from "../../../../domain/correspondence/templates"
import { MINUTE_MS } from "../../../../domain/time"
import type { SubmissionFields, SubmissionSeed } from "../../builders/correspondence"
import { DEMO_TIME_ZONE, type DemoClass } from "../../demoSchool"

const SUBMISSION_INTERVAL_MS = 13 * MINUTE_MS

export function buildDemoContent(templateId: string, nowMs: number): CorrespondenceContent {
	const template = findTemplate(templateId)
	invariant(template, `template ${templateId} does not exist`)
	return buildTemplateContent(template, nowMs, DEMO_TIME_ZONE)
}

interface ClassSubmissions {
	demoClass: DemoClass
	firstSubmittedAt: number
	missingStudentIds: string[]
	getFields: (index: number, studentId: string) => SubmissionFields
}

/** One submission from the first parent of each linked student who is not in `missingStudentIds`. */
export function buildClassSubmissions({
	demoClass,
	firstSubmittedAt,
	missingStudentIds,
	getFields,
}: ClassSubmissions): SubmissionSeed[] {
	return uniqBy(demoClass.links, (link) => link.studentId)
		.filter(({ studentId }) => !missingStudentIds.includes(studentId))
		.map(({ studentId, parent, relation, status }, index) => ({
			studentId,
			author: parent,
			relation,
			isConfirmed: status === "confirmed",
			submittedAt: firstSubmittedAt + index * SUBMISSION_INTERVAL_MS,
			...getFields(index, studentId),
		}))
}
