import { useNavigation } from "@react-navigation/native"
import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"
import type { ReactNode } from "react"
import type { Membership } from "../../domain/classes/membership"
import { useSession } from "../../hooks/useSession"
import { ToDoList } from "../correspondence/ToDoList"
import { OperatorEntry } from "../operator/OperatorEntry"
import { RejectedItemsBanner } from "../outbox/RejectedItemsBanner"
import { EmptyState, GroupTitle, IconBadge, ListCard, ListRow, PageScroll, type ButtonProps } from "../ui"
import { ClassCard } from "./ClassCard"
import { NotificationPermissionBanner } from "./NotificationPermissionBanner"

interface ClassSectionsProps {
	memberships: Membership[]
	emptyMessage: string
	addAction: ButtonProps
}

export function ClassSections({ memberships, emptyMessage, addAction }: ClassSectionsProps): ReactNode {
	const navigation = useNavigation()
	const { role } = useSession()
	const [pastMemberships, activeMemberships] = partition(
		sortBy(memberships, ["joinedAt"]),
		(membership) => membership.isClassArchived,
	)
	const renderCard = (membership: Membership): ReactNode => (
		<ClassCard key={membership.classId} membership={membership} />
	)

	return (
		<PageScroll>
			<RejectedItemsBanner />
			<OperatorEntry />
			{role === "parent" && <ToDoList memberships={activeMemberships} />}
			{activeMemberships.length > 0 ? (
				<GroupTitle title="Classes" />
			) : (
				<EmptyState
					icon="school"
					title={pastMemberships.length > 0 ? "No current classes" : "No classes yet"}
					message={emptyMessage}
					action={addAction}
				/>
			)}
			{activeMemberships.map(renderCard)}
			{activeMemberships.length > 0 && <NotificationPermissionBanner />}
			{role === "teacher" && (
				<ListCard>
					<ListRow
						title="Take over a class"
						subtitle="With another teacher's code"
						leading={<IconBadge icon="swap-horizontal" tone="success" />}
						onPress={() => navigation.navigate("AcceptTransfer")}
					/>
				</ListCard>
			)}
			{pastMemberships.length > 0 && <GroupTitle title="Past classes" />}
			{pastMemberships.reverse().map(renderCard)}
			<GroupTitle title="Explore" />
			<ListCard>
				<ListRow
					title="Education info"
					subtitle="Monthly materials and trends"
					leading={<IconBadge icon="newspaper" tone="violet" />}
					onPress={() => navigation.navigate("EducationInfo")}
				/>
			</ListCard>
		</PageScroll>
	)
}
