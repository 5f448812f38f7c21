import { zodResolver } from "@hookform/resolvers/zod"
import { useState, type ReactNode } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"
import {
	getNextStudentNumber,
	studentFormSchema,
	type Student,
	type StudentDetails,
} from "../../domain/roster/student"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useOperation } from "../../hooks/useOperation"
import { createId } from "../../lib/createId"
import { addStudent, updateStudent } from "../../services/roster/rosterOperations"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { Card, FormBody, FormTextField, OnlineButton } from "../ui"

const draftSchema = z.object({ name: z.string(), number: z.string() })

interface StudentFormProps {
	/** The student to edit, or undefined to add one. */
	student: Student | undefined
	roster: Student[]
}

export function StudentForm({ student, roster }: StudentFormProps): ReactNode {
	const { classId } = useCurrentClass()
	const closeScreen = useCloseScreen()
	const [studentId] = useState(() => student?.id ?? createId())
	const initialNumber = student?.number ?? getNextStudentNumber(roster.map(({ number }) => number))
	const form = useForm({
		resolver: zodResolver(studentFormSchema),
		defaultValues: { name: student?.name ?? "", number: String(initialNumber) },
	})
	const draft = useFormDraft(form, `student/${classId}/${student?.id ?? "new"}`, draftSchema)
	const save = useOperation(student ? updateStudent : addStudent, {
		isFailureInline: true,
		onSuccess(_output, { name }) {
			draft.clearDraft()
			closeScreen(`${name} ${student ? "updated" : "added"}`)
		},
	})

	function handleSubmit(details: StudentDetails): void {
		const classmate = roster.find(({ id, number }) => id !== studentId && number === details.number)
		if (classmate)
			form.setError("number", { message: `${classmate.name} already has this number` }, { shouldFocus: true })
		else save.run({ classId, studentId, ...details })
	}

	return (
		<FormBody
			failure={save.failure}
			footer={
				<OnlineButton
					label={student ? "Save changes" : "Add student"}
					offlineAction="change the roster"
					isLoading={save.isPending}
					onPress={form.handleSubmit(handleSubmit)}
				/>
			}
		>
			{draft.isRestored && <RestoredDraftBanner onDiscard={draft.discardDraft} />}
			<Card>
				<FormTextField
					control={form.control}
					name="name"
					label="Name"
					autoFocus={!student}
					autoCapitalize="words"
					autoCorrect={false}
				/>
				<FormTextField
					control={form.control}
					name="number"
					label="Number"
					hint="Sets the order of the roster and tells students with the same name apart."
					inputMode="numeric"
				/>
			</Card>
		</FormBody>
	)
}
