import { buildCourse } from "../../../../domain/correspondence/templates"
import { seedCorrespondence, type SubmissionFields } from "../../builders/correspondence"
import { getDemoInstant, mainDemoClass, secondDemoClass } from "../../demoSchool"
import { buildClassSubmissions, buildDemoContent } from "./demoForms"

const ROBOTICS_CAPACITY = 6

function getApplication(index: number, courseIds: string[]): SubmissionFields {
	return { courseIds, values: [index % 4 === 3 ? "On their own" : "An adult picks them up"] }
}

export async function seedDemoAfterschoolForms(nowMs: number): Promise<void> {
	const content = buildDemoContent("afterschool-clubs", nowMs)
	await seedCorrespondence(
		mainDemoClass.id,
		{
			...content,
			id: "term-2-clubs",
			title: "Term 2 clubs",
			opensAt: getDemoInstant(nowMs, -2, "19:00"),
			dueAt: getDemoInstant(nowMs, 12, "18:00"),
			remindAt: getDemoInstant(nowMs, 11, "18:00"),
			courses: [
				buildCourse("robotics", "Robotics", "Mondays, 3:00 PM", ROBOTICS_CAPACITY),
				buildCourse("art", "Art studio", "Tuesdays, 3:00 PM", 7),
				buildCourse("soccer", "Soccer", "Thursdays, 3:00 PM", 16),
			],
		},
		buildClassSubmissions({
			demoClass: mainDemoClass,
			firstSubmittedAt: getDemoInstant(nowMs, -2, "19:01"),
			missingStudentIds: ["ben", "farah", "kehinde", "minjun", "taiwo"],
			getFields: (index) =>
				getApplication(index, [
					...(index < ROBOTICS_CAPACITY ? ["robotics"] : []),
					index % 2 === 0 ? "art" : "soccer",
				]),
		}).slice(0, 9),
	)
	await seedCorrespondence(
		mainDemoClass.id,
		{
			...content,
			id: "term-1-clubs",
			title: "Term 1 clubs",
			status: "closed",
			dueAt: getDemoInstant(nowMs, -102, "18:00"),
		},
		buildClassSubmissions({
			demoClass: mainDemoClass,
			firstSubmittedAt: getDemoInstant(nowMs, -106, "16:30"),
			missingStudentIds: ["farah", "sofia", "victor"],
			getFields: (index) =>
				getApplication(index, [content.courses[index % content.courses.length]?.id ?? ""]),
		}),
	)
	await seedCorrespondence(mainDemoClass.id, {
		...content,
		id: "holiday-workshops",
		title: "Holiday workshops",
		status: "draft",
		dueAt: getDemoInstant(nowMs, 45, "18:00"),
		courses: [
			buildCourse("pottery", "Pottery", "Mornings, first week"),
			buildCourse("drama", "Drama", "Mornings, second week"),
		],
	})
	await seedCorrespondence(secondDemoClass.id, {
		...content,
		id: "first-grade-clubs",
		title: "First-grade clubs",
		opensAt: getDemoInstant(nowMs, 2, "19:00"),
		dueAt: getDemoInstant(nowMs, 14, "18:00"),
		remindAt: getDemoInstant(nowMs, 13, "18:00"),
	})
}
