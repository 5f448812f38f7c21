import { seedClass, seedParentLink, seedStudent, seedUser } from "../builders/classes"
import { DEMO_TIME_ZONE, demoClasses } from "../demoSchool"

export async function seedDemoClasses(_nowMs: number): Promise<void> {
	for (const { id, name, grade, teacher, students, links } of demoClasses) {
		await seedClass(await seedUser(teacher), { id, name, grade, timeZone: DEMO_TIME_ZONE })
		await Promise.all(students.map((student) => seedStudent(id, student)))
		for (const { parent, studentId, ...link } of links)
			await seedParentLink(id, await seedUser(parent), studentId, link)
	}
}
