import type { ReactNode } from "react"
import { useFieldArray } from "react-hook-form"
import { MAX_QUESTION_COUNT } from "../../../domain/correspondence/correspondenceInput"
import { buildChoiceQuestion } from "../../../domain/correspondence/templates"
import { createId } from "../../../lib/createId"
import { Button } from "../../ui"
import type { EditorValues } from "./editorValues"
import { ItemCard } from "./ItemCard"
import { QuestionEditor } from "./QuestionEditor"

export function QuestionListEditor(): ReactNode {
	const { fields, append, move, remove } = useFieldArray<EditorValues, "questions">({ name: "questions" })
	return (
		<>
			{fields.map(({ id }, index) => (
				<ItemCard
					key={id}
					noun="Question"
					index={index}
					itemCount={fields.length}
					onMove={move}
					onRemove={remove}
				>
					<QuestionEditor index={index} />
				</ItemCard>
			))}
			{fields.length < MAX_QUESTION_COUNT && (
				<Button
					label="Add question"
					icon="add"
					variant="secondary"
					onPress={() => append(buildChoiceQuestion(createId(), "", ["", ""]))}
				/>
			)}
		</>
	)
}
