import { DAY_MS } from "../../../domain/time"
import {
	seedBlockedAccount,
	seedClass,
	seedInviteCode,
	seedParentLink,
	seedStudent,
	seedStudents,
	seedUser,
} from "../builders/classes"
import { DEMO_TIME_ZONE, demoClasses, mainDemoClass, secondDemoClass } from "../demoSchool"

export async function seedDemoClasses(nowMs: number): Promise<void> {
	for (const { id, name, grade, teacher, students, links } of demoClasses) {
		await seedClass(await seedUser(teacher), { id, name, grade, timeZone: DEMO_TIME_ZONE })
		await seedStudents(id, students)
		await Promise.all(
			links.map(async ({ parent, studentId, ...link }) =>
				seedParentLink(id, await seedUser(parent), studentId, link),
			),
		)
	}
	await Promise.all([
		seedInviteCode(mainDemoClass.id, { code: "K7M4QX", expiresAt: nowMs + 23 * DAY_MS }),
		seedInviteCode(secondDemoClass.id, { code: "H3RT9W", expiresAt: nowMs - 2 * DAY_MS }),
		seedStudent(mainDemoClass.id, { id: "oscar", name: "Oscar", number: 29, archived: true }),
		seedBlockedAccount(mainDemoClass.id, { id: "parent-jay-miller", name: "Jay Miller" }, nowMs - 7 * DAY_MS),
	])
}
