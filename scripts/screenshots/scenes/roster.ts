import { demoAccounts, type Account } from "../../../dev/accounts/demoAccounts"
import { seedClass, seedInviteCode, seedUser } from "../../../dev/seed/builders/classes"
import type { Scene } from "../scene"
import { clickControl } from "../steps"

const CLASS_PATH = "/classes/class-3-2"
const NEW_TEACHER: Account = { id: "teacher-lund", name: "Mr. Lund", role: "teacher" }
const PASTED_LIST =
	"New students, spring term\n28. Zoe\n29. Aarav Shah\n30. 박서연\n12. Lucas Meyer\n31. Aarav Shah\nTotal: 5"

/** A teacher's screen, after a press on `buttonName` if given. */
function buildScene(name: string, path: string, buttonName?: string): Scene {
	return {
		name: `roster-teacher-${name}`,
		account: demoAccounts.teacher,
		path: `${CLASS_PATH}/${path}`,
		prepare: buttonName ? clickControl("button", buttonName) : undefined,
	}
}

export const rosterScenes: Scene[] = [
	buildScene("list", "roster"),
	{
		name: "roster-teacher-no-students",
		account: NEW_TEACHER,
		path: "/classes/class-4-1/roster",
		setUp: async () =>
			seedInviteCode(await seedClass(await seedUser(NEW_TEACHER), { id: "class-4-1", name: "4-1" })),
	},
	buildScene("add-menu", "roster", "Add students"),
	buildScene("confirm-all", "roster", "Confirm all"),
	buildScene("new-student", "roster/edit"),
	buildScene("edit-student", "roster/edit/farah"),
	buildScene("student", "roster/students/farah"),
	buildScene("unlink", "roster/students/minjun", "Unlink Sora Kim"),
	buildScene("delete", "roster/students/leo", "Delete student"),
	buildScene("archived", "roster/archived"),
	buildScene("blocked", "roster/blocked"),
	buildScene("invitation", "invitation"),
	buildScene("import", "roster/import"),
	{
		...buildScene("import-preview", "roster/import"),
		async prepare(page) {
			await page.getByLabel("Paste your class list").fill(PASTED_LIST)
			await page.getByRole("button", { name: "Preview" }).click()
		},
	},
]
