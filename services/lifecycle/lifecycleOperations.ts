import { accountDeletionSchema } from "../../domain/account/profile"
import {
	acceptTransferSchema,
	transferCodeInputSchema,
	transferPreviewSchema,
} from "../../domain/lifecycle/classTransfer"
import { classScopeSchema, studentScopeSchema } from "../../domain/schemas"
import { defineCommand, defineOrderedCommand, defineRequest } from "../callables"
import { addDraftDeletion } from "../itemDrafts"

export const purgeStudent = addDraftDeletion(
	defineCommand("purgeStudent", studentScopeSchema),
	({ studentId }) => studentId,
)
export const archiveClass = defineOrderedCommand("archiveClass", classScopeSchema)
export const restoreClass = defineOrderedCommand("restoreClass", classScopeSchema)
export const createTransferCode = defineOrderedCommand("createTransferCode", classScopeSchema)
export const cancelTransferCode = defineOrderedCommand("cancelTransferCode", classScopeSchema)
export const previewTransfer = defineRequest(
	"previewTransfer",
	transferCodeInputSchema,
	transferPreviewSchema,
)
export const acceptTransfer = defineCommand("acceptTransfer", acceptTransferSchema)
export const requestAccountDeletion = defineCommand("requestAccountDeletion", accountDeletionSchema)
