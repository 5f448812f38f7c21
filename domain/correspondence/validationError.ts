import type { z } from "zod"

export interface ValidationError {
	/** The path of the form field that shows `message`. */
	path: (string | number)[]
	message: string
}

/** Adds rules that span several fields to a form's schema. */
export function addValidation<Values>(
	schema: z.ZodType<Values, Values>,
	findErrors: (values: Values) => ValidationError[],
): z.ZodType<Values, Values> {
	return schema.superRefine((values, context) => {
		for (const error of findErrors(values)) context.addIssue({ code: "custom", ...error })
	})
}
