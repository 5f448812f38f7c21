import { z } from "zod"
import { idSchema, instantSchema } from "../schemas"
import { adContentSchema } from "./serving"

export const adReportReasonSchema = z.enum(["inappropriate", "misleading", "broken", "other"])
export type AdReportReason = z.infer<typeof adReportReasonSchema>

export const AD_REPORT_REASON_LABELS: Record<AdReportReason, string> = {
	inappropriate: "Not right for a school app",
	misleading: "Misleading or a scam",
	broken: "The link or image is broken",
	other: "Something else",
}

export const reportAdSchema = z.strictObject({ token: idSchema, reason: adReportReasonSchema })
export type ReportAdInput = z.infer<typeof reportAdSchema>

/** The open reports of one creative, with the ad as it was last reported. It names no reporter. */
export const adReportSchema = adContentSchema.extend({
	id: idSchema,
	reasonCounts: z.partialRecord(adReportReasonSchema, z.int()),
	reportCount: z.int(),
	lastReportedAt: instantSchema,
})
export type AdReport = z.infer<typeof adReportSchema>

export const resolveAdReportSchema = z.object({
	campaignId: idSchema,
	creativeId: idSchema,
	resolution: z.enum(["dismiss", "takeDown"]),
})
