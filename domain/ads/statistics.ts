import { sumBy } from "es-toolkit/math/sumBy"
import { z } from "zod"
import { calendarDateSchema, idSchema } from "../schemas"

const eventCountsSchema = z.object({ impressionCount: z.int(), clickCount: z.int() })
export type EventCounts = z.infer<typeof eventCountsSchema>

export const deliverySchema = eventCountsSchema.extend({
	/** By creative ID. The headline is kept so that a removed creative stays in the report. */
	creativeCounts: z.record(idSchema, eventCountsSchema.extend({ headline: z.string() })),
})
type Delivery = z.infer<typeof deliverySchema>

export const EMPTY_DELIVERY: Delivery = { impressionCount: 0, clickCount: 0, creativeCounts: {} }

/** One campaign's delivery on one date in the campaign's time zone. */
export const dailyStatisticSchema = deliverySchema.extend({ date: calendarDateSchema })
export type DailyStatistic = z.infer<typeof dailyStatisticSchema>

/** A creative keeps the headline of its last delivery. */
export function sumDeliveries(deliveries: Delivery[]): Delivery {
	const creativeCounts: Delivery["creativeCounts"] = {}
	for (const [id, counts] of deliveries.flatMap((delivery) => Object.entries(delivery.creativeCounts))) {
		creativeCounts[id] = {
			headline: counts.headline,
			...sumEventCounts([creativeCounts[id] ?? EMPTY_DELIVERY, counts]),
		}
	}
	return { ...sumEventCounts(deliveries), creativeCounts }
}

function sumEventCounts(items: EventCounts[]): EventCounts {
	return {
		impressionCount: sumBy(items, (item) => item.impressionCount),
		clickCount: sumBy(items, (item) => item.clickCount),
	}
}
