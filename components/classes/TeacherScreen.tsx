import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { EmptyState, Screen } from "../ui"

interface TeacherScreenProps {
	title: string
	/** A write action, which is hidden in an archived class. */
	action?: ReactNode
	children: ReactNode
}

/** The frame of a class route that a parent can reach only by a link. */
export function TeacherScreen({ title, action, children }: TeacherScreenProps): ReactNode {
	const { className, isTeacher, canEdit } = useCurrentClass()
	return (
		<Screen title={title} subtitle={className} action={canEdit && action}>
			{isTeacher ? (
				children
			) : (
				<EmptyState
					icon="lock-closed"
					tone="blue"
					title="For the teacher"
					message="Only this class's teacher can open this page."
				/>
			)}
		</Screen>
	)
}
