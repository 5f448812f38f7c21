import { z } from "zod"
import { idSchema, instantSchema } from "../schemas"

export const notificationChannelSchema = z.enum(["notices", "chat", "calls"])
export type NotificationChannel = z.infer<typeof notificationChannelSchema>

export const notificationRequestSchema = z.object({
	id: idSchema,
	classId: idSchema,
	/** The user whose action, name or text the notification holds; null when there is none. */
	senderId: idSchema.nullable(),
	channel: notificationChannelSchema,
	title: z.string(),
	body: z.string(),
	/** Deep-link path of the screen that a tap opens, such as "/classes/c1/notices/n1". */
	path: z.string(),
	isSilent: z.boolean(),
	createdAt: instantSchema,
})
export type NotificationRequest = z.infer<typeof notificationRequestSchema>
