import { StackActions, useNavigation } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import type { ClassPreview } from "../../domain/classes/joinClass"
import { joinClass } from "../../services/classes/classOperations"
import { Card, EmptyState, IconButton, PageScroll } from "../ui"
import { ChildSelectionForm } from "./ChildSelectionForm"
import { ClassHeading } from "./ClassHeading"
import { InviteCodeForm } from "./InviteCodeForm"
import { useNewMembership } from "./useNewMembership"

/** Asks for the code, then for the child and relation, and opens the class. */
export function JoinClassSteps({ initialCode }: { initialCode: string }): ReactNode {
	const navigation = useNavigation()
	const [{ code, preview }, setLookup] = useState<{ code: string; preview?: ClassPreview }>({
		code: initialCode,
	})
	const { waitForMembership, isWaiting } = useNewMembership((classId) =>
		navigation.dispatch(StackActions.replace("ClassHome", { classId })),
	)

	if (!preview)
		return (
			<InviteCodeForm initialCode={code} onClassFound={(preview, code) => setLookup({ preview, code })} />
		)

	const handleChangeCode = (): void => setLookup({ code })
	const classCard = (
		<Card>
			<ClassHeading
				schoolClass={preview}
				subtitle={`${preview.school}\n${preview.teacherName}`}
				trailing={
					<IconButton
						icon="close"
						label="Use another code"
						color="secondaryText"
						onPress={handleChangeCode}
					/>
				}
			/>
		</Card>
	)
	if (preview.students.length === 0) {
		return (
			<PageScroll>
				{classCard}
				<EmptyState
					icon="hourglass"
					tone="blue"
					title="No students yet"
					message={`Your code is right. You can join once ${preview.teacherName} has added the class list.`}
					action={{ label: "Try again", onPress: handleChangeCode }}
				/>
			</PageScroll>
		)
	}
	return (
		<ChildSelectionForm
			header={classCard}
			students={preview.students}
			submitLabel="Join class"
			saveSelection={(context, selection) => joinClass(context, { target: { code }, ...selection })}
			isLeaving={isWaiting}
			onSaved={() => waitForMembership(preview.id)}
		/>
	)
}
