import { uniq } from "es-toolkit"
import { seedNotice, seedNoticeReads } from "../builders/notices"
import { getDemoInstant, mainDemoClass } from "../demoSchool"

const NOTICES = [
	{
		id: "museum-packing",
		dayOffset: -1,
		readerCount: 11,
		title: "What to pack for the museum trip",
		body: "We leave at 9:00. Please send a packed lunch, a water bottle and a warm coat.\n\nThe museum's map is at https://example.org/museum",
	},
	{
		id: "library-day",
		dayOffset: -3,
		readerCount: 27,
		title: "Library day moves",
		body: "From next week, library day is Wednesday. Books borrowed last month are due back then.",
	},
]

export async function seedDemoNotices(nowMs: number): Promise<void> {
	const parentIds = uniq(mainDemoClass.links.map((link) => link.parent.id))
	for (const { dayOffset, readerCount, ...notice } of NOTICES) {
		await seedNotice(mainDemoClass.id, { ...notice, publishedAt: getDemoInstant(nowMs, dayOffset, "15:10") })
		await seedNoticeReads(mainDemoClass.id, notice.id, parentIds.slice(0, readerCount))
	}
}
