import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Keyboard } from "react-native"
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller"
import { StudentPager } from "../../components/reports/StudentPager"
import { TermCommentEditor } from "../../components/reports/TermCommentEditor"
import { useRosterStudent } from "../../components/reports/useRosterStudent"
import { useTermComments } from "../../components/reports/useTermComments"
import { Button, layoutStyles, ResultView, Screen } from "../../components/ui"
import type { StudentScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useInitialResult } from "../../hooks/useInitialResult"
import { deriveResult } from "../../hooks/useSubscription"

export function TermCommentScreen({ route }: StaticScreenProps<StudentScope>): ReactNode {
	const { classId, studentId } = route.params
	const navigation = useNavigation()
	const { className } = useCurrentClass()
	const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
	const { student, students } = useRosterStudent(studentId)
	const comments = useTermComments()
	const initialComments = useInitialResult(comments)
	const progress = `${comments.listWrittenComments(students).length}/${students.length} written`

	return (
		<Screen
			title="Term comment"
			subtitle={comments.data && student.data ? `${className} · ${progress}` : className}
			// Return adds a line to the comment, so the keyboard needs its own way to close.
			action={
				isKeyboardVisible && <Button label="Done" variant="text" isCompact onPress={Keyboard.dismiss} />
			}
		>
			<ResultView result={deriveResult([student, initialComments], initialComments.data && student.data)}>
				{(data) => (
					<KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
						<TermCommentEditor key={studentId} student={data} />
						{!isKeyboardVisible && (
							<StudentPager
								students={students}
								studentId={studentId}
								onChange={(nextId) => navigation.navigate("TermComment", { classId, studentId: nextId })}
							/>
						)}
					</KeyboardAvoidingView>
				)}
			</ResultView>
		</Screen>
	)
}
