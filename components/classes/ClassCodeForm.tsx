import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { StyleSheet } from "react-native"
import type { z } from "zod"
import { getFailureMessage } from "../../domain/failures"
import { theme } from "../../helpers/theme"
import { useOperation } from "../../hooks/useOperation"
import type { Operation } from "../../services/context"
import { Card, FormBody, FormTextField, IconBadge, OnlineButton, Row, Text } from "../ui"

interface CodeInput {
	code: string
}

interface ClassCodeFormProps<Preview> {
	label: string
	instruction: string
	offlineAction: string
	codeLength: number
	schema: z.ZodType<CodeInput, CodeInput>
	initialCode?: string
	findClass: Operation<CodeInput, Preview>
	onClassFound: (preview: Preview, code: string) => void
}

/** Looks a class up by its invite code or its transfer code. */
export function ClassCodeForm<Preview>({
	label,
	instruction,
	offlineAction,
	codeLength,
	schema,
	initialCode = "",
	findClass,
	onClassFound,
}: ClassCodeFormProps<Preview>): ReactNode {
	const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: initialCode } })
	const lookup = useOperation(findClass, {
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
					offlineAction={offlineAction}
					isLoading={lookup.isPending}
					onPress={handleSubmit}
				/>
			}
		>
			<Card>
				<Row gap="md">
					<IconBadge icon="key" tone="primary" />
					<Text color="secondaryText">{instruction}</Text>
				</Row>
				<FormTextField
					control={form.control}
					name="code"
					label={label}
					hint={`${codeLength} letters and numbers`}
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
