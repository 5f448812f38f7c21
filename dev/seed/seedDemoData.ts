import { EMULATOR_PROJECT_ID } from "../emulators/ports"
import { runWithoutTriggers } from "../emulators/triggers"
import { seedDemoAds } from "./demo/ads"
import { seedDemoAlbums } from "./demo/albums"
import { seedDemoCalls } from "./demo/calls"
import { seedDemoChat } from "./demo/chat"
import { seedDemoClasses } from "./demo/classes"
import { seedDemoCorrespondence } from "./demo/correspondence"
import { seedDemoEducation } from "./demo/education"
import { seedDemoNotes } from "./demo/notes"
import { seedDemoNotices } from "./demo/notices"
import { seedDemoPastClass } from "./demo/pastClass"
import { seedDemoPoints } from "./demo/points"
import { seedDemoRecords } from "./demo/records"
import { seedDemoReports } from "./demo/reports"
import { seedDemoTransfer } from "./demo/transfer"

// In dependency order.
const SEED_STEPS = [
	seedDemoClasses,
	seedDemoNotices,
	seedDemoCorrespondence,
	seedDemoPoints,
	seedDemoNotes,
	seedDemoRecords,
	seedDemoReports,
	seedDemoAlbums,
	seedDemoChat,
	seedDemoCalls,
	seedDemoEducation,
	seedDemoAds,
	seedDemoPastClass,
	seedDemoTransfer,
]

async function clearEmulatorDatabase(): Promise<void> {
	const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`
	const response = await fetch(url, { method: "DELETE" })
	if (!response.ok) throw new Error(`clearing the Firestore emulator failed with status ${response.status}`)
}

/** Replaces the emulator's data with the demo school, dated relative to `nowMs`. */
export function seedDemoData(nowMs: number): Promise<void> {
	return runWithoutTriggers(async () => {
		await clearEmulatorDatabase()
		for (const seedArea of SEED_STEPS) await seedArea(nowMs)
	})
}
