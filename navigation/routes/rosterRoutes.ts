import { ArchivedStudentsScreen } from "../../screens/roster/ArchivedStudentsScreen"
import { BlockedAccountsScreen } from "../../screens/roster/BlockedAccountsScreen"
import { InvitationScreen } from "../../screens/roster/InvitationScreen"
import { RosterImportScreen } from "../../screens/roster/RosterImportScreen"
import { RosterScreen } from "../../screens/roster/RosterScreen"
import { StudentDetailScreen } from "../../screens/roster/StudentDetailScreen"
import { StudentFormScreen } from "../../screens/roster/StudentFormScreen"

export const rosterRoutes = {
	Roster: { screen: RosterScreen, linking: "classes/:classId/roster" },
	RosterImport: { screen: RosterImportScreen, linking: "classes/:classId/roster/import" },
	StudentForm: { screen: StudentFormScreen, linking: "classes/:classId/roster/edit/:studentId?" },
	StudentDetail: { screen: StudentDetailScreen, linking: "classes/:classId/roster/students/:studentId" },
	ArchivedStudents: { screen: ArchivedStudentsScreen, linking: "classes/:classId/roster/archived" },
	BlockedAccounts: { screen: BlockedAccountsScreen, linking: "classes/:classId/roster/blocked" },
	Invitation: { screen: InvitationScreen, linking: "classes/:classId/invitation" },
}
