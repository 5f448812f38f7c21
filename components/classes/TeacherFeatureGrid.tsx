import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"
import { useUncoveredStudentCount } from "../notes/useUncoveredStudentCount"
import { useWeeklyPointCount } from "../points/useWeeklyPointCount"
import { Row } from "../ui"
import { FeatureTile } from "./FeatureTile"

export function TeacherFeatureGrid(): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const studentCount = useStudents().data?.length
	const pointCount = useWeeklyPointCount()
	const uncoveredCount = useUncoveredStudentCount()

	return (
		<>
			<Row gap="md" align="stretch">
				<FeatureTile
					icon="star"
					tone="warning"
					title="Points"
					summary={pointCount ? `${pointCount} given this week` : "Reward good work"}
					onPress={() => navigation.navigate("Points", { classId })}
				/>
				<FeatureTile
					icon="reader"
					tone="violet"
					title="Progress notes"
					summary={uncoveredCount ? `${uncoveredCount} with no recent note` : "Note what you see"}
					onPress={() => navigation.navigate("ProgressNotes", { classId })}
				/>
			</Row>
			<Row gap="md" align="stretch">
				<FeatureTile
					icon="videocam"
					tone="blue"
					title="Class records"
					summary="Photo, video, audio"
					onPress={() => navigation.navigate("ClassRecords", { classId })}
				/>
				<FeatureTile
					icon="bar-chart"
					tone="success"
					title="Student reports"
					summary={studentCount ? formatCount(studentCount, "student") : "One for each student"}
					onPress={() => navigation.navigate("StudentReports", { classId })}
				/>
			</Row>
		</>
	)
}
