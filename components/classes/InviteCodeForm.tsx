import type { ReactNode } from "react"
import { z } from "zod"
import { INVITE_CODE_LENGTH, inviteCodeSchema } from "../../domain/classes/inviteCode"
import type { ClassPreview } from "../../domain/classes/joinClass"
import { previewClass } from "../../services/classes/classOperations"
import { ClassCodeForm } from "./ClassCodeForm"

const formSchema = z.object({ code: inviteCodeSchema })

interface InviteCodeFormProps {
	initialCode: string
	onClassFound: (preview: ClassPreview, code: string) => void
}

export function InviteCodeForm({ initialCode, onClassFound }: InviteCodeFormProps): ReactNode {
	return (
		<ClassCodeForm
			label="Invite code"
			instruction="Enter the code from the teacher's invitation."
			offlineAction="join a class"
			codeLength={INVITE_CODE_LENGTH}
			schema={formSchema}
			initialCode={initialCode}
			findClass={previewClass}
			onClassFound={onClassFound}
		/>
	)
}
