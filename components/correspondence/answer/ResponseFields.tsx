import type { ReactNode } from "react"
import type { Control } from "react-hook-form"
import type { CorrespondenceContent } from "../../../domain/correspondence/correspondence"
import type { Submission } from "../../../domain/correspondence/response"
import { Card } from "../../ui"
import { SignatureField } from "../signature/SignatureField"
import { CourseField } from "./CourseField"
import { QuestionField } from "./QuestionField"
import { SlotField } from "./SlotField"

interface ResponseFieldsProps {
	control: Control<Submission>
	form: CorrespondenceContent
	heldSlotId: string | null
	heldCourseIds: string[] | null
	/** Null for a paper answer, which has no signature. */
	signerName: string | null
}

export function ResponseFields({
	control,
	form,
	heldSlotId,
	heldCourseIds,
	signerName,
}: ResponseFieldsProps): ReactNode {
	return (
		<>
			{form.type === "consultation" && (
				<SlotField control={control} slots={form.slots} heldSlotId={heldSlotId} />
			)}
			{form.type === "afterschool" && (
				<CourseField control={control} courses={form.courses} heldCourseIds={heldCourseIds} />
			)}
			{form.questions.map((question, index) => (
				<Card key={question.id}>
					<QuestionField control={control} question={question} index={index} />
				</Card>
			))}
			{form.signatureRequired && signerName !== null && (
				<SignatureField control={control} signerName={signerName} />
			)}
		</>
	)
}
