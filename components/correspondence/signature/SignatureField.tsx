import { useState, type ReactNode } from "react"
import { useController, type Control } from "react-hook-form"
import { StyleSheet } from "react-native"
import type { Submission } from "../../../domain/correspondence/response"
import { theme } from "../../../helpers/theme"
import { Button, Card, Field, Row, Text, TextField, TrailingRow } from "../../ui"
import { SignaturePad } from "./SignaturePad"

interface SignatureFieldProps {
	control: Control<Submission>
	signerName: string
}

export function SignatureField({ control, signerName }: SignatureFieldProps): ReactNode {
	const { field, fieldState } = useController({ control, name: "signature" })
	const signature = field.value
	const isTyped = signature?.kind === "typed"
	const strokes = signature?.kind === "drawn" ? signature.strokes : []
	const setStrokes = (nextStrokes: string[]): void => field.onChange({ kind: "drawn", strokes: nextStrokes })
	const setName = (name: string): void => field.onChange({ kind: "typed", name })
	const [otherSignature, setOtherSignature] = useState<Submission["signature"]>(null)

	function toggleKind(): void {
		setOtherSignature(signature)
		if (otherSignature) field.onChange(otherSignature)
		else if (isTyped) setStrokes([])
		else setName("")
	}

	const strokeButtons = !isTyped && (
		<Row>
			<Button
				label="Undo"
				variant="text"
				isCompact
				isDisabled={strokes.length === 0}
				onPress={() => setStrokes(strokes.slice(0, -1))}
			/>
			<Button
				label="Clear"
				variant="text"
				isCompact
				isDisabled={strokes.length === 0}
				onPress={() => setStrokes([])}
			/>
		</Row>
	)

	return (
		<Card style={styles.card}>
			<Field error={fieldState.error?.message} focusRef={field.ref}>
				<TrailingRow trailing={strokeButtons} minTextWidth={110} style={styles.header}>
					<Text variant="strong">Your signature</Text>
				</TrailingRow>
				{isTyped ? (
					<TextField
						label="Your full name"
						isLabelHidden
						placeholder="Your full name"
						autoCapitalize="words"
						autoCorrect={false}
						value={signature.name}
						onChangeText={setName}
					/>
				) : (
					<SignaturePad
						strokes={strokes}
						signerName={signerName}
						isInvalid={fieldState.invalid}
						onStrokeEnd={(stroke) => setStrokes([...strokes, stroke])}
					/>
				)}
			</Field>
			<Text variant="caption" color="secondaryText">
				By submitting, you agree that this counts as your signature.
			</Text>
			<Button
				label={isTyped ? "Draw my signature instead" : "Type my name instead"}
				variant="text"
				isCompact
				onPress={toggleKind}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
	header: { minHeight: theme.touchTargetSize, marginBottom: -theme.spacing.xs },
})
