import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ClassHeading } from "../../components/classes/ClassHeading"
import { ClassExitOptions } from "../../components/lifecycle/ClassExitOptions"
import { RestoreClassCard } from "../../components/lifecycle/RestoreClassCard"
import { Card, IconBadge, ListCard, ListRow, PageScroll, Row, Screen, Tag } from "../../components/ui"
import { formatGrade } from "../../domain/classes/classDetails"
import type { ClassScope } from "../../domain/schemas"
import { formatTimeZone } from "../../helpers/formatDate"
import { formatOfficeHours } from "../../helpers/formatOfficeHours"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function ClassSettingsScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className, schoolClass, canEdit } = useCurrentClass()
	return (
		<Screen title="Class settings" subtitle={className}>
			<PageScroll>
				<Card>
					<ClassHeading schoolClass={schoolClass} subtitle={schoolClass.school} />
					<Row gap="sm" canWrap>
						{schoolClass.archived && <Tag label="Archived" icon="archive" tone="warning" />}
						<Tag label={formatGrade(schoolClass.grade)} icon="school" />
						<Tag label={String(schoolClass.year)} icon="calendar" />
						<Tag label={formatTimeZone(schoolClass.timeZone)} icon="globe" />
					</Row>
				</Card>
				{canEdit && (
					<ListCard>
						<ListRow
							title="Edit class"
							subtitle="Name, school, grade and year"
							leading={<IconBadge icon="create" tone="violet" />}
							onPress={() => navigation.navigate("ClassEdit", { classId })}
						/>
						<ListRow
							title="Office hours"
							subtitle={formatOfficeHours(schoolClass) ?? "Not set"}
							leading={<IconBadge icon="time" tone="warning" />}
							onPress={() => navigation.navigate("OfficeHours", { classId })}
						/>
						<ListRow
							title="Invite code"
							subtitle="Share, print or renew"
							leading={<IconBadge icon="key" tone="blue" />}
							onPress={() => navigation.navigate("Invitation", { classId })}
						/>
					</ListCard>
				)}
				{canEdit ? <ClassExitOptions /> : <RestoreClassCard />}
			</PageScroll>
		</Screen>
	)
}
