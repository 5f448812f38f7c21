import { ClassRecordsScreen } from "../../screens/records/ClassRecordsScreen"
import { RecordComposeScreen } from "../../screens/records/RecordComposeScreen"
import { RecordEditScreen } from "../../screens/records/RecordEditScreen"
import { renderTeacherLayout, renderTeacherWriteLayout } from "../routeLayouts"

export const recordRoutes = {
	ClassRecords: {
		screen: ClassRecordsScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/records",
	},
	RecordCompose: {
		screen: RecordComposeScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/records/new",
	},
	RecordEdit: {
		screen: RecordEditScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/records/:recordId/edit",
	},
}
