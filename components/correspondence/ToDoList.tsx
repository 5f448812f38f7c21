import { useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit/array/sortBy"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Membership } from "../../domain/classes/membership"
import type { Correspondence } from "../../domain/correspondence/correspondence"
import type { UnansweredForm } from "../../domain/correspondence/toDo"
import { getDueStatus } from "../../helpers/correspondence/formatCorrespondence"
import { theme } from "../../helpers/theme"
import { useNow } from "../../hooks/useNow"
import { useMemberStudents } from "../../hooks/useStudents"
import { useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { classSubscription } from "../../services/classes/classSubscriptions"
import {
	GroupTitle,
	layoutStyles,
	ListCard,
	MissingDataBanner,
	Row,
	Tag,
	Text,
	Touchable,
	TrailingRow,
} from "../ui"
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
				<TrailingRow
					trailing={timeZone ? <Tag {...getDueStatus(form, timeZone, nowMs)} /> : null}
					minTextWidth={146}
					textLength={form.title.length}
					style={layoutStyles.fill}
				>
					<Text variant="strong">{form.title}</Text>
					<Text variant="detail" color="secondaryText">
						{student ? `${formatTask(form)} for ${student.label}` : formatTask(form)}
					</Text>
				</TrailingRow>
			</Row>
		</Touchable>
	)
}

function ToDoSection({ results }: { results: QueryResult<ToDoItem[]>[] }): ReactNode {
	const items = results.flatMap(({ data = [] }) => data)
	const failure = results.find((result) => result.failure)?.failure ?? null
	return (
		<>
			{(failure || items.length > 0) && <GroupTitle title="To do" />}
			<MissingDataBanner title="Some forms may be missing from To do" failure={failure} />
			{items.length > 0 && (
				<ListCard>
					{sortBy(items, [({ form }) => form.dueAt]).map((item) => (
						<ToDoRow key={`${item.classId}/${item.form.id}/${item.studentId}`} {...item} />
					))}
				</ListCard>
			)}
		</>
	)
}

interface ToDoListProps {
	memberships: Membership[]
	/** The results of the classes before `memberships`. */
	results?: QueryResult<ToDoItem[]>[]
}

/** Hooks cannot run in a loop, so each level of this recursion adds the result of one class. */
function ClassToDoCollector({
	membership,
	memberships,
	results,
}: Required<ToDoListProps> & { membership: Membership }): ReactNode {
	const forms = useUnansweredForms(membership)
	const result = { ...forms, data: forms.data?.map((form) => ({ ...form, membership })) }
	return <ToDoList memberships={memberships} results={[...results, result]} />
}

/** Every unanswered form of a parent's children, soonest first. It renders nothing when there is none. */
export function ToDoList({
	memberships: [membership, ...remaining],
	results = [],
}: ToDoListProps): ReactNode {
	if (!membership) return <ToDoSection results={results} />
	return <ClassToDoCollector membership={membership} memberships={remaining} results={results} />
}

const styles = StyleSheet.create({ row: { paddingVertical: theme.spacing.md } })
