import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { hasAnswer, type ResponseRevision } from "../../../domain/correspondence/response"
import { formatRevisionAction } from "../../../helpers/correspondence/formatCorrespondence"
import { formatDateTime } from "../../../helpers/formatDate"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { GroupTitle, ListCard, ListRow } from "../../ui"

interface RevisionListProps {
	title: string
	revisions: ResponseRevision[]
}

/** Each revision that has an answer opens its receipt. It renders nothing when `revisions` is empty. */
export function RevisionList({ title, revisions }: RevisionListProps): ReactNode {
	const navigation = useNavigation()
	const { classId, timeZone } = useCurrentClass()
	const nowMs = useNow()
	if (revisions.length === 0) return null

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
						subtitle={formatDateTime(revision.createdAt, timeZone, nowMs)}
						onPress={hasAnswer(revision) ? () => openReceipt(revision) : undefined}
					/>
				))}
			</ListCard>
		</>
	)
}
