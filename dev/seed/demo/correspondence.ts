import { seedDemoAfterschoolForms } from "./correspondence/afterschool"
import { seedDemoConsultations } from "./correspondence/consultations"
import { seedDemoSurveys } from "./correspondence/surveys"

export async function seedDemoCorrespondence(nowMs: number): Promise<void> {
	await seedDemoSurveys(nowMs)
	await seedDemoConsultations(nowMs)
	await seedDemoAfterschoolForms(nowMs)
}
