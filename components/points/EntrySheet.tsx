import { zodResolver } from "@hookform/resolvers/zod"
import { useState, type ReactNode } from "react"
import { useForm } from "react-hook-form"
import type { EntryGroup } from "../../domain/points/pointAward"
import { pointDetailsSchema, type PointDetails } from "../../domain/points/pointEntry"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatAward } from "../../helpers/formatPoints"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useStudents } from "../../hooks/useStudents"
import { deletePointEntries, updatePointEntries } from "../../services/points/pointOperations"
import { Chip, ChipScroller, Field } from "../ui"
import { EditorSheet } from "./EditorSheet"
import { PointDetailsFields } from "./PointDetailsFields"

interface EntrySheetProps {
	group: EntryGroup
	onClose: () => void
}

/** Corrects or deletes an award for all of its students, or for one. */
export function EntrySheet({ group, onClose }: EntrySheetProps): ReactNode {
	const { classId } = useCurrentClass()
	const recipients = useStudents().data?.filter(({ id }) => group.studentIds.includes(id)) ?? []
	const isGroupAward = group.studentIds.length > 1
	const [student, setStudent] = useState<LabeledStudent | undefined>(isGroupAward ? undefined : recipients[0])
	const { control, formState, handleSubmit } = useForm<PointDetails>({
		resolver: zodResolver(pointDetailsSchema),
		defaultValues: group,
	})
	const update = useOperation(updatePointEntries, { isFailureInline: true, onSuccess: onClose })
	const deletion = useOperation(deletePointEntries, { isFailureInline: true, onSuccess: onClose })
	const selection = { classId, awardId: group.awardId, studentIds: student ? [student.id] : group.studentIds }
	const studentCountText = formatCount(group.studentIds.length, "student")

	return (
		<EditorSheet
			title={isGroupAward || !student ? "Edit points" : `Edit points for ${student.label}`}
			save={{ ...update, onPress: handleSubmit((changes) => update.run({ ...selection, changes })) }}
			deletion={{
				...deletion,
				label: "Delete points",
				message: `“${formatAward(group)}” will be deleted for ${student?.label ?? studentCountText}. Totals and reports change to match.`,
				onPress: () => deletion.run(selection),
			}}
			isDirty={formState.isDirty}
			onClose={onClose}
		>
			{isGroupAward && (
				<Field label="Change for">
					<ChipScroller>
						<Chip
							label={`Everyone (${group.studentIds.length})`}
							isSelected={!student}
							onPress={() => setStudent(undefined)}
						/>
						{recipients.map((recipient) => (
							<Chip
								key={recipient.id}
								label={recipient.label}
								isSelected={recipient.id === student?.id}
								onPress={() => setStudent(recipient)}
							/>
						))}
					</ChipScroller>
				</Field>
			)}
			<PointDetailsFields control={control} sharingHint="A family sees only its own child's points." />
		</EditorSheet>
	)
}
