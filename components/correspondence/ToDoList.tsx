import { useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Membership } from "../../domain/classes/membership"
import type { Correspondence } from "../../domain/correspondence/correspondence"
import type { UnansweredForm } from "../../domain/correspondence/toDo"
import { getDueStatus } from "../../helpers/correspondence/formatCorrespondence"
import { getFailureMessage } from "../../domain/failures"
import { theme } from "../../helpers/theme"
import { useNow } from "../../hooks/useNow"
import { useMemberStudents } from "../../hooks/useStudents"
import { useAppDispatch } from "../../hooks/useStore"
import { useSubscription } from "../../hooks/useSubscription"
import { restartFailedListeners } from "../../services/subscriptions/subscription"
import { classSubscription } from "../../services/classes/classSubscriptions"
import { Banner, Column, GroupTitle, ListCard, Row, Tag, Text, Touchable } from "../ui"
import { TypeBadge } from "./TypeBadge"
import { useUnansweredForms } from "./useCorrespondence"

interface ToDoItem extends UnansweredForm {
	membership: Membership
}

function formatTask({ type, signatureRequired }: Correspondence): string {
	if (type === "consultation") return "Pick a time"
	if (type === "afterschool") return "Apply"
	return signatureRequired ? "Sign" : "Answer"
}

function ToDoRow({ classId, form, studentId, membership }: ToDoItem): ReactNode {
	const navigation = useNavigation()
	const nowMs = useNow()
	const timeZone = useSubscription(classSubscription, { classId }).data?.timeZone
	const student = useMemberStudents(membership).data?.find(({ id }) => id === studentId)
	return (
		<Touchable
			onPress={() =>
				navigation.navigate("CorrespondenceDetail", { classId, correspondenceId: form.id, studentId })
			}
		>
			<Row gap="md" style={styles.row}>
				<TypeBadge type={form.type} />
				<Row gap="xs" canWrap isFlexible>
					<Column style={styles.text}>
						<Text variant="strong">{form.title}</Text>
						<Text variant="detail" color="secondaryText">
							{student ? `${formatTask(form)} for ${student.label}` : formatTask(form)}
						</Text>
					</Column>
					{timeZone ? <Tag {...getDueStatus(form, timeZone, nowMs)} /> : null}
				</Row>
			</Row>
		</Touchable>
	)
}

/** Hooks cannot run in a loop, so each level of this recursion adds the items of one class. */
function ToDoCollector({
	memberships: [membership, ...remaining],
	items,
}: {
	memberships: Membership[]
	items: ToDoItem[]
}): ReactNode {
	if (membership) {
		return (
			<ClassToDoItems membership={membership}>
				{(classItems) => <ToDoCollector memberships={remaining} items={[...items, ...classItems]} />}
			</ClassToDoItems>
		)
	}
	if (items.length === 0) return null
	return (
		<>
			<GroupTitle title="To do" />
			<ListCard>
				{sortBy(items, [({ form }) => form.dueAt]).map((item) => (
					<ToDoRow key={`${item.classId}/${item.form.id}/${item.studentId}`} {...item} />
				))}
			</ListCard>
		</>
	)
}

function ClassToDoItems({
	membership,
	children,
}: {
	membership: Membership
	children: (items: ToDoItem[]) => ReactNode
}): ReactNode {
	const dispatch = useAppDispatch()
	const { data: forms = [], failure } = useUnansweredForms(membership)
	return (
		<>
			{failure && (
				<Banner
					title="Some forms may be missing from To do"
					message={getFailureMessage(failure)}
					action={{ label: "Try again", onPress: () => dispatch(restartFailedListeners()) }}
				/>
			)}
			{children(forms.map((form) => ({ ...form, membership })))}
		</>
	)
}

/** Every unanswered form of a parent's children, soonest first. It renders nothing when there is none. */
export function ToDoList({ memberships }: { memberships: Membership[] }): ReactNode {
	return <ToDoCollector memberships={memberships} items={[]} />
}

const styles = StyleSheet.create({
	row: { paddingVertical: theme.spacing.md },
	// The due tag wraps below when it would leave the text less than this width.
	text: { flexGrow: 1, flexBasis: 150 },
})
