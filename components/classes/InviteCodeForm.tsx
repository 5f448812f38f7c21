import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { StyleSheet } from "react-native"
import { z } from "zod"
import { inviteCodeSchema } from "../../domain/classes/inviteCode"
import type { ClassPreview } from "../../domain/classes/joinClass"
import { getFailureMessage } from "../../domain/failures"
import { theme } from "../../helpers/theme"
import { useOperation } from "../../hooks/useOperation"
import { previewClass } from "../../services/classes/classOperations"
import { Card, FormBody, FormTextField, IconBadge, OnlineButton, Row, Text } from "../ui"

const formSchema = z.object({ code: inviteCodeSchema })

interface InviteCodeFormProps {
	initialCode: string
	onClassFound: (preview: ClassPreview, code: string) => void
}

export function InviteCodeForm({ initialCode, onClassFound }: InviteCodeFormProps): ReactNode {
	const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: initialCode } })
	const lookup = useOperation<{ code: string }, ClassPreview>(previewClass, {
		isFailureInline: true,
		onSuccess: (preview, { code }) => onClassFound(preview, code),
		onFailure: (failure) => form.setError("code", { message: getFailureMessage(failure) }),
	})
	const handleSubmit = form.handleSubmit((values) => lookup.run(values))

	return (
		<FormBody
			footer={
				<OnlineButton
					label="Continue"
					offlineAction="join a class"
					isLoading={lookup.isPending}
					onPress={handleSubmit}
				/>
			}
		>
			<Card>
				<Row gap="md">
					<IconBadge icon="key" tone="primary" />
					<Text color="secondaryText">Enter the code from the teacher's invitation.</Text>
				</Row>
				<FormTextField
					control={form.control}
					name="code"
					label="Invite code"
					hint="6 letters and numbers"
					autoFocus={initialCode === ""}
					autoCapitalize="characters"
					autoComplete="off"
					autoCorrect={false}
					keyboardType="ascii-capable"
					enterKeyHint="go"
					onSubmitEditing={() => void handleSubmit()}
					style={styles.input}
				/>
			</Card>
		</FormBody>
	)
}

const styles = StyleSheet.create({
	input: {
		fontFamily: theme.fonts.bold,
		fontSize: theme.typography.display.fontSize,
		letterSpacing: 4,
		textAlign: "center",
	},
})
