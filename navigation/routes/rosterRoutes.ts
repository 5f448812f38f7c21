import { ArchivedStudentsScreen } from "../../screens/roster/ArchivedStudentsScreen"
import { BlockedAccountsScreen } from "../../screens/roster/BlockedAccountsScreen"
import { InvitationScreen } from "../../screens/roster/InvitationScreen"
import { RosterImportScreen } from "../../screens/roster/RosterImportScreen"
import { RosterScreen } from "../../screens/roster/RosterScreen"
import { StudentDetailScreen } from "../../screens/roster/StudentDetailScreen"
import { StudentFormScreen } from "../../screens/roster/StudentFormScreen"
import { renderTeacherLayout, renderTeacherWriteLayout } from "../routeLayouts"

export const rosterRoutes = {
	Roster: { screen: RosterScreen, layout: renderTeacherLayout, linking: "classes/:classId/roster" },
	RosterImport: {
		screen: RosterImportScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/roster/import",
	},
	StudentForm: {
		screen: StudentFormScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/roster/edit/:studentId?",
	},
	StudentDetail: {
		screen: StudentDetailScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/roster/students/:studentId",
	},
	ArchivedStudents: {
		screen: ArchivedStudentsScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/roster/archived",
	},
	BlockedAccounts: {
		screen: BlockedAccountsScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/roster/blocked",
	},
	Invitation: {
		screen: InvitationScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/invitation",
	},
}
