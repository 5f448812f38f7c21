import { getCorrespondenceMediaItem } from "../../../../domain/correspondence/correspondence"
import { buildChoiceQuestion, buildTextQuestion } from "../../../../domain/correspondence/templates"
import { seedCorrespondence } from "../../builders/correspondence"
import { seedAttachment } from "../../builders/media"
import { getDemoInstant, mainDemoClass } from "../../demoSchool"
import { createSamplePdf } from "../../sampleFiles"
import { buildClassSubmissions, buildDemoContent } from "./demoForms"

const { id: classId, teacher } = mainDemoClass
const CONSENT = "Yes, I give permission"
const TRIP_REMARKS: Record<string, string> = {
	hana: "Gets carsick, front seat please",
	jiwoo: "땅콩 알레르기가 있어요. (Peanut allergy.)",
	quinn: "We're away at a family wedding that day.",
}

/** Chloe's parents answer differently, Leo's family answers on paper, and Isaac's guardian types her name. */
async function seedTripConsent(nowMs: number): Promise<void> {
	const id = "museum-trip"
	const schedule = await createSamplePdf("Trip schedule", [
		"9:00  Bus leaves the school gate",
		"10:00  Planetarium show",
		"12:00  Packed lunch",
		"14:30  Back at school",
	])
	const attachment = await seedAttachment(
		getCorrespondenceMediaItem({ classId, correspondenceId: id }),
		teacher.id,
		schedule,
	)
	const form = {
		...buildDemoContent("trip-consent", nowMs),
		id,
		title: "Science museum trip",
		body: "We're visiting the science museum next week, by bus, from 9:00 to 2:30. There is nothing to pay.",
		attachments: [attachment],
		dueAt: getDemoInstant(nowMs, 1, "18:00"),
	}
	const secondAnswers = mainDemoClass.links
		.filter(({ studentId, relation }) => studentId === "chloe" && relation === "father")
		.map(({ studentId, parent, relation }) => ({
			studentId,
			author: parent,
			relation,
			values: ["No", "She has a dentist appointment that morning."],
			submittedAt: getDemoInstant(nowMs, -2, "08:12"),
		}))
	await seedCorrespondence(classId, form, [
		...buildClassSubmissions({
			demoClass: mainDemoClass,
			firstSubmittedAt: getDemoInstant(nowMs, -3, "15:40"),
			missingStudentIds: ["ben", "farah", "minjun", "kehinde", "taiwo"],
			getFields: (_index, studentId) => ({
				values: [studentId === "quinn" ? "No" : CONSENT, TRIP_REMARKS[studentId] ?? ""],
				...(studentId === "isaac" && { signature: { kind: "typed", name: "Ruth Cohen" } }),
			}),
		}),
		...secondAnswers,
		{ studentId: "leo", author: teacher, values: [CONSENT], submittedAt: getDemoInstant(nowMs, -1, "08:45") },
	])
}

export async function seedDemoSurveys(nowMs: number): Promise<void> {
	await seedTripConsent(nowMs)
	await seedCorrespondence(
		classId,
		{
			...buildDemoContent("photo-consent", nowMs),
			id: "photo-consent",
			status: "closed",
			dueAt: getDemoInstant(nowMs, -110, "18:00"),
		},
		buildClassSubmissions({
			demoClass: mainDemoClass,
			firstSubmittedAt: getDemoInstant(nowMs, -114, "16:05"),
			missingStudentIds: ["farah", "sofia"],
			getFields: (index) => ({ values: ["Yes", index % 5 === 2 ? "No" : "Yes"] }),
		}),
	)
	await seedCorrespondence(classId, {
		id: "sports-day",
		status: "draft",
		title: "Sports day volunteers",
		body: "Sports day needs a few extra hands. Any amount of time helps.",
		dueAt: getDemoInstant(nowMs, 21, "18:00"),
		questions: [
			buildChoiceQuestion("attendance", "Can you come?", ["All morning", "For an hour", "Not this time"]),
			{
				...buildChoiceQuestion("tasks", "What could you help with?", [
					"Setting up",
					"Timing races",
					"Snacks",
				]),
				kind: "multi",
				isRequired: false,
			},
			buildTextQuestion("remarks", "Anything else?"),
		],
	})
}
