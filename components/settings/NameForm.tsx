import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"
import { profileNameSchema, type ProfileName } from "../../domain/account/profile"
import type { Role, User } from "../../domain/auth/user"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useOperation } from "../../hooks/useOperation"
import { updateProfile } from "../../services/auth/profile"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { Card, FormBody, FormTextField, OnlineButton } from "../ui"

const draftSchema = z.object({ displayName: z.string() })

const NAME_HINTS: Record<Role, string> = {
	teacher: "Parents in your classes see this name.",
	parent: "Your child's teacher sees this name and uses it to confirm who you are.",
}

interface NameFormProps {
	profile: User
	submitLabel: string
	/** Shown above the name field. */
	header: ReactNode
	onSaved?: () => void
}

export function NameForm({ profile, submitLabel, header, onSaved }: NameFormProps): ReactNode {
	const form = useForm<ProfileName>({
		resolver: zodResolver(profileNameSchema),
		defaultValues: { displayName: profile.displayName },
	})
	const draft = useFormDraft(form, "profile", draftSchema)
	const save = useOperation(updateProfile, {
		isFailureInline: true,
		onSuccess() {
			draft.clearDraft()
			onSaved?.()
		},
	})
	const handleSubmit = form.handleSubmit((name) => save.run(name))

	return (
		<FormBody
			failure={save.failure}
			footer={
				<OnlineButton
					label={submitLabel}
					offlineAction="change your profile"
					isLoading={save.isPending}
					onPress={handleSubmit}
				/>
			}
		>
			{header}
			{draft.isRestored && <RestoredDraftBanner onDiscard={draft.discardDraft} />}
			<Card>
				<FormTextField
					control={form.control}
					name="displayName"
					label="Your name"
					hint={NAME_HINTS[profile.role]}
					autoCapitalize="words"
					autoComplete="name"
					autoCorrect={false}
					returnKeyType="done"
					onSubmitEditing={() => void handleSubmit()}
				/>
			</Card>
		</FormBody>
	)
}
