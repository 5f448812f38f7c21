import { DAY_MS } from "../../../domain/time"
import { seedTransferCode } from "../builders/transfers"
import { secondDemoClass } from "../demoSchool"

export async function seedDemoTransfer(nowMs: number): Promise<void> {
	await seedTransferCode(secondDemoClass.id, { code: "W4RK7MHT", expiresAt: nowMs + 2 * DAY_MS })
}
