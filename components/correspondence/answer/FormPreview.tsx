import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import type { CorrespondenceContent } from "../../../domain/correspondence/correspondence"
import { buildBlankSubmission } from "../../../domain/correspondence/response"
import { Banner } from "../../ui"
import { FormIntro } from "./FormIntro"
import { ResponseFields } from "./ResponseFields"

/** The parents' form, for the teacher to try. */
export function FormPreview({ form }: { form: CorrespondenceContent }): ReactNode {
	const { control } = useForm({ defaultValues: buildBlankSubmission(form) })
	return (
		<>
			<Banner
				tone="blue"
				icon="eye"
				title="This is what parents see"
				message="Nothing you enter here is saved."
			/>
			<FormIntro form={form} />
			<ResponseFields
				control={control}
				form={form}
				heldSlotId={null}
				heldCourseIds={[]}
				signerName="Parent's name"
			/>
		</>
	)
}
