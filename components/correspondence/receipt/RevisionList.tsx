import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Correspondence } from "../../../domain/correspondence/correspondence"
import { hasAnswer, type ResponseRevision } from "../../../domain/correspondence/response"
import { listAnswerLines } from "../../../domain/correspondence/results"
import { formatRevisionAction } from "../../../helpers/correspondence/formatCorrespondence"
import { formatDateTime } from "../../../helpers/formatDate"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { GroupTitle, ListCard, ListRow } from "../../ui"

interface RevisionListProps {
	title: string
	form: Correspondence
	revisions: ResponseRevision[]
}

/** Each revision that has an answer opens its receipt. It renders nothing when `revisions` is empty. */
export function RevisionList({ title, form, revisions }: RevisionListProps): ReactNode {
	const navigation = useNavigation()
	const { classId, timeZone } = useCurrentClass()
	const nowMs = useNow()
	if (revisions.length === 0) return null

	function formatSubtitle(revision: ResponseRevision): string {
		const [firstAnswer] = listAnswerLines(form, revision, timeZone).flatMap((line) => line.values)
		const time = formatDateTime(revision.createdAt, timeZone, nowMs)
		return firstAnswer ? `${time} · ${firstAnswer}` : time
	}

	function openReceipt({ id, correspondenceId, studentId }: ResponseRevision): void {
		navigation.navigate("ResponseReceipt", { classId, correspondenceId, studentId, revisionId: id })
	}

	return (
		<>
			<GroupTitle title={title} />
			<ListCard>
				{revisions.map((revision) => (
					<ListRow
						key={revision.id}
						title={formatRevisionAction(revision)}
						subtitle={formatSubtitle(revision)}
						onPress={hasAnswer(revision) ? () => openReceipt(revision) : undefined}
					/>
				))}
			</ListCard>
		</>
	)
}
