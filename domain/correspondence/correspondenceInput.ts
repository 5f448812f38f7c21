import { sortBy } from "es-toolkit/array/sortBy"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { z } from "zod"
import {
	buildRequiredTextSchema,
	buildTextSchema,
	hasUniqueIds,
	idSchema,
	instantSchema,
	MAX_TEXT_LENGTH,
	MAX_TITLE_LENGTH,
} from "../schemas"
import {
	correspondenceContentSchema,
	correspondenceScopeSchema,
	courseSchema,
	questionSchema,
	slotSchema,
	type CorrespondenceContent,
} from "./correspondence"
import { MAX_SLOT_COUNT, slotDurationSchema } from "./slots"

export const MAX_QUESTION_COUNT = 50
export const MIN_OPTION_COUNT = 2
export const MAX_OPTION_COUNT = 30
export const MAX_COURSE_COUNT = 50
export const MAX_CAPACITY = 999
const MAX_PROMPT_LENGTH = 500

function buildListSchema<Item extends { id: string }>(
	itemSchema: z.ZodType<Item, Item>,
	maxCount: number,
	pluralNoun: string,
): z.ZodType<Item[], Item[]> {
	return z
		.array(itemSchema)
		.max(maxCount, `Add up to ${maxCount} ${pluralNoun}`)
		.refine(hasUniqueIds, "IDs must be unique")
}

const capacitySchema = z.int().min(0).max(MAX_CAPACITY, `Offer up to ${MAX_CAPACITY} seats`)
const slotListSchema = buildListSchema(
	slotSchema.extend({ durationMin: slotDurationSchema }),
	MAX_SLOT_COUNT,
	"times",
)

/** A draft is within every limit but may be incomplete; publication.ts checks the rest. */
export const draftContentSchema = correspondenceContentSchema.extend({
	title: buildRequiredTextSchema(MAX_TITLE_LENGTH, "Enter a title"),
	body: buildTextSchema(MAX_TEXT_LENGTH),
	questions: buildListSchema(
		questionSchema.extend({
			prompt: buildTextSchema(MAX_PROMPT_LENGTH),
			options: z
				.array(buildTextSchema(MAX_TITLE_LENGTH))
				.max(MAX_OPTION_COUNT, `Add up to ${MAX_OPTION_COUNT} options`),
		}),
		MAX_QUESTION_COUNT,
		"questions",
	),
	slots: slotListSchema,
	courses: buildListSchema(
		courseSchema.extend({
			name: buildTextSchema(MAX_TITLE_LENGTH),
			schedule: buildTextSchema(MAX_TITLE_LENGTH),
			capacity: capacitySchema,
		}),
		MAX_COURSE_COUNT,
		"classes",
	),
})

export const saveCorrespondenceSchema = correspondenceScopeSchema.extend({
	content: draftContentSchema,
	isPublishing: z.boolean(),
})

export const duplicateCorrespondenceSchema = correspondenceScopeSchema.extend({ copyId: idSchema })

/** What the teacher can still change after publication. */
export const amendmentSchema = z.object({
	opensAt: instantSchema.nullable(),
	dueAt: instantSchema,
	addedSlots: slotListSchema,
	capacities: z.array(z.object({ courseId: idSchema, capacity: capacitySchema })).max(MAX_COURSE_COUNT),
})
export type Amendment = z.infer<typeof amendmentSchema>

export const amendCorrespondenceSchema = correspondenceScopeSchema.extend({
	amendment: amendmentSchema,
	isReopening: z.boolean(),
})

export const remindUnansweredSchema = correspondenceScopeSchema.extend({ reminderId: idSchema })
export const reminderResultSchema = z.object({ parentCount: z.int() })

/** Drops the fields that the form's type or a question's kind does not use, and every booking. */
export function normalizeContent(content: CorrespondenceContent): CorrespondenceContent {
	const slots = content.type === "consultation" ? sortBy(content.slots, ["startAt"]) : []
	const courses = content.type === "afterschool" ? content.courses : []
	return {
		...content,
		questions: content.questions.map((question) =>
			question.kind === "text" ? { ...question, options: [] } : question,
		),
		slots: slots.map((slot) => ({ ...slot, isBooked: false })),
		courses: courses.map((course) => ({ ...course, taken: 0 })),
		opensAt: content.type === "afterschool" ? content.opensAt : null,
	}
}

/** Ignores bookings, unused fields and surrounding whitespace. Content past a limit equals no stored form. */
export function hasSameContent(content: CorrespondenceContent, storedForm: CorrespondenceContent): boolean {
	const parseContent = (form: CorrespondenceContent): CorrespondenceContent | undefined =>
		draftContentSchema.safeParse(normalizeContent(form)).data
	return isEqual(parseContent(content), parseContent(storedForm))
}
