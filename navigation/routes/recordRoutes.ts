import { ClassRecordsScreen } from "../../screens/records/ClassRecordsScreen"
import { RecordComposeScreen } from "../../screens/records/RecordComposeScreen"
import { RecordEditScreen } from "../../screens/records/RecordEditScreen"

export const recordRoutes = {
	ClassRecords: { screen: ClassRecordsScreen, linking: "classes/:classId/records" },
	RecordCompose: { screen: RecordComposeScreen, linking: "classes/:classId/records/new" },
	RecordEdit: { screen: RecordEditScreen, linking: "classes/:classId/records/:recordId/edit" },
}
