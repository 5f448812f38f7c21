import type { StaticScreenProps } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState, type ReactNode } from "react"
import { ChildSelectionForm } from "../../components/classes/ChildSelectionForm"
import { EmptyPage, PendingPage, Screen } from "../../components/ui"
import type { ClassPreview } from "../../domain/classes/joinClass"
import type { ClassScope } from "../../domain/schemas"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useIsOnline } from "../../hooks/useStore"
import { useParentLinks } from "../../hooks/useStudents"
import { previewClass } from "../../services/classes/classOperations"
import { linkChildren } from "../../services/roster/rosterOperations"

/** Adds a sibling or, with `wrongStudentId`, replaces a wrong pick. */
export function LinkChildScreen({
	route,
}: StaticScreenProps<ClassScope & { wrongStudentId?: string }>): ReactNode {
	const { wrongStudentId } = route.params
	const { classId, className } = useCurrentClass()
	const closeScreen = useCloseScreen()
	const isOnline = useIsOnline()
	const ownLinks = useParentLinks().data
	const [preview, setPreview] = useState<ClassPreview>()
	const lookup = useOperation(previewClass, {
		isFailureInline: true,
		onSuccess: (result) => setPreview(result),
	})
	const loadPreview = useEffectEvent(() => !preview && lookup.run({ classId }))

	useEffect(() => {
		loadPreview()
	}, [isOnline])

	const hasCandidates = preview?.students.some(({ isLinked }) => !isLinked)
	return (
		<Screen title={wrongStudentId ? "Pick the right child" : "Add a sibling"} subtitle={className}>
			{!preview && <PendingPage failure={lookup.failure} onRetry={() => lookup.run({ classId })} />}
			{preview && !hasCandidates && (
				<EmptyPage
					icon="people"
					tone="blue"
					title="No other students"
					message="Ask the teacher to add your child to the class list."
				/>
			)}
			{preview && hasCandidates && (
				<ChildSelectionForm
					students={preview.students}
					initialRelation={ownLinks?.[0]?.relation}
					submitLabel="Save"
					saveSelection={(context, selection) =>
						linkChildren(context, { classId, wrongStudentId, ...selection })
					}
					onSaved={() => closeScreen("Saved. The teacher will confirm it.")}
				/>
			)}
		</Screen>
	)
}
