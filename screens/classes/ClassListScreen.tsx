import { useNavigation } from "@react-navigation/native"
import { partition, sortBy } from "es-toolkit"
import type { ReactNode } from "react"
import { useWindowDimensions } from "react-native"
import { ClassCard } from "../../components/classes/ClassCard"
import { ToDoList } from "../../components/correspondence/ToDoList"
import { OperatorEntry } from "../../components/operator/OperatorEntry"
import {
	Avatar,
	Button,
	Column,
	EmptyState,
	GroupTitle,
	IconBadge,
	ListCard,
	ListRow,
	PageScroll,
	ResultView,
	Screen,
	Touchable,
	type ButtonProps,
} from "../../components/ui"
import type { Membership } from "../../domain/classes/membership"
import { useSession } from "../../hooks/useSession"
import { useSubscription } from "../../hooks/useSubscription"
import { profileSubscription } from "../../services/auth/profile"
import { membershipsSubscription } from "../../services/classes/classSubscriptions"

/** In points at the default text size. Below it, the full label would truncate the title. */
const FULL_LABEL_MIN_WIDTH = 360

const ROLE_TEXT = {
	teacher: {
		label: "Create class",
		shortLabel: "Create",
		emptyMessage: "Create a class, add your students and invite their families.",
	},
	parent: {
		label: "Join class",
		shortLabel: "Join",
		emptyMessage: "Join with the invite code from your child's teacher.",
	},
}

function ClassSections({
	memberships,
	addAction,
}: {
	memberships: Membership[]
	addAction: ButtonProps
}): ReactNode {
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
			<OperatorEntry />
			{role === "parent" && <ToDoList memberships={activeMemberships} />}
			{activeMemberships.length > 0 ? (
				<GroupTitle title="Classes" />
			) : (
				<EmptyState
					icon="school"
					title={pastMemberships.length > 0 ? "No current classes" : "No classes yet"}
					message={ROLE_TEXT[role].emptyMessage}
					action={addAction}
				/>
			)}
			{activeMemberships.map(renderCard)}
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

export function ClassListScreen(): ReactNode {
	const navigation = useNavigation()
	const { width, fontScale } = useWindowDimensions()
	const { userId, role } = useSession()
	const profile = useSubscription(profileSubscription, {}).data
	const memberships = useSubscription(membershipsSubscription, {})
	const { label, shortLabel } = ROLE_TEXT[role]

	function handleAddClass(): void {
		if (role === "teacher") navigation.navigate("ClassCreate")
		else navigation.navigate("JoinClass")
	}

	return (
		<Screen
			title="My classes"
			hasBackButton={false}
			action={
				<>
					<Button
						label={width / fontScale < FULL_LABEL_MIN_WIDTH ? shortLabel : label}
						accessibilityLabel={label}
						icon="add"
						isCompact
						onPress={handleAddClass}
					/>
					<Touchable onPress={() => navigation.navigate("Settings")}>
						<Column role="img" aria-label="Settings">
							<Avatar id={userId} name={profile?.displayName || "Me"} photoFileId={profile?.photoFileId} />
						</Column>
					</Touchable>
				</>
			}
		>
			<ResultView result={memberships}>
				{(data) => <ClassSections memberships={data} addAction={{ label, onPress: handleAddClass }} />}
			</ResultView>
		</Screen>
	)
}
