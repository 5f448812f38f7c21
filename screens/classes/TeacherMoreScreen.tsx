import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { InviteCodeCard } from "../../components/classes/InviteCodeCard"
import { TeacherFeatureGrid } from "../../components/classes/TeacherFeatureGrid"
import { UnconfirmedCountTag } from "../../components/roster/UnconfirmedCountTag"
import { Banner, Icon, ListCard, ListRow, PageScroll, Screen } from "../../components/ui"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"

export function TeacherMoreScreen(): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit } = useCurrentClass()
	const isRosterEmpty = useStudents().data?.length === 0

	return (
		<Screen title="More" subtitle={className}>
			<PageScroll>
				{!canEdit && (
					<Banner
						icon="archive"
						title="This class is archived"
						message="You can read everything, but nothing can be changed."
						action={{ label: "Restore", onPress: () => navigation.navigate("ClassSettings", { classId }) }}
					/>
				)}
				{canEdit && isRosterEmpty && (
					<Banner
						icon="people"
						title="Parents can join once their child is on the roster"
						action={{
							label: "Add students",
							onPress: () => navigation.navigate("RosterImport", { classId }),
						}}
					/>
				)}
				<TeacherFeatureGrid />
				{canEdit && <InviteCodeCard />}
				<ListCard>
					<ListRow
						title="Roster"
						leading={<Icon name="people-outline" size={22} />}
						trailing={canEdit && <UnconfirmedCountTag classId={classId} />}
						onPress={() => navigation.navigate("Roster", { classId })}
					/>
					<ListRow
						title="Education info"
						leading={<Icon name="newspaper-outline" size={22} />}
						onPress={() => navigation.navigate("EducationInfo")}
					/>
					<ListRow
						title="Class settings"
						leading={<Icon name="options-outline" size={22} />}
						onPress={() => navigation.navigate("ClassSettings", { classId })}
					/>
					<ListRow
						title="My settings"
						leading={<Icon name="person-circle-outline" size={22} />}
						onPress={() => navigation.navigate("Settings")}
					/>
				</ListCard>
			</PageScroll>
		</Screen>
	)
}
