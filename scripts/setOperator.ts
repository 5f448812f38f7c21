import { z } from "zod"
import { userSchema } from "../domain/auth/user"
import { idSchema } from "../domain/schemas"
import { getUserRef } from "../functions/src/admin"
import { findDocument } from "../functions/src/documents"

const USAGE = "Usage: GCLOUD_PROJECT=<project ID> npm run operator -- grant|revoke <user ID>"
const argumentsSchema = z.tuple([z.enum(["grant", "revoke"]), idSchema])

async function setOperator(): Promise<void> {
	const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2))
	const projectId = process.env.GCLOUD_PROJECT
	if (!parsedArguments.success || !projectId) throw new Error(USAGE)

	const [action, userId] = parsedArguments.data
	const user = await findDocument(userSchema, getUserRef(userId))
	if (!user)
		throw new Error(
			`User ${userId} has no profile in project ${projectId}. The account must sign in once first.`,
		)
	const isOperator = action === "grant"
	await getUserRef(userId).update({ isOperator })
	console.log(`isOperator is ${isOperator} for ${user.displayName} (${userId}) in project ${projectId}.`)
}

setOperator().catch((error: unknown) => {
	console.error(error instanceof Error ? error.message : error)
	process.exitCode = 1
})
