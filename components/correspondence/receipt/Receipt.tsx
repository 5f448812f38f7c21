import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { Correspondence } from "../../../domain/correspondence/correspondence"
import type { ResponseRevision } from "../../../domain/correspondence/response"
import { listAnswerLines } from "../../../domain/correspondence/results"
import type { Signature } from "../../../domain/correspondence/signature"
import { formatRevisionAction, formatZonedTime } from "../../../helpers/correspondence/formatCorrespondence"
import { buildReceiptPdf } from "../../../helpers/correspondence/printReceipts"
import { theme } from "../../../helpers/theme"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useDependencies } from "../../../hooks/useDependencies"
import { showFailureToast } from "../../../lib/toast"
import { Button, Card, Column, Divider, IconBadge, Row, Text } from "../../ui"
import { SIGNATURE_ASPECT_RATIO, SignatureInk } from "../signature/SignatureInk"
import { CalendarButton } from "./CalendarButton"

function ReceiptLine({ label, children }: { label: string; children: ReactNode }): ReactNode {
	return (
		<Column>
			<Text variant="detail" color="secondaryText">
				{label}
			</Text>
			{children}
		</Column>
	)
}

function SignatureLine({ signature }: { signature: Signature }): ReactNode {
	return signature.kind === "typed" ? (
		<ReceiptLine label="Typed signature">
			<Text variant="title">{signature.name}</Text>
		</ReceiptLine>
	) : (
		<ReceiptLine label="Signature">
			<View accessible role="img" aria-label="Drawn signature" style={styles.signature}>
				<SignatureInk strokes={signature.strokes} />
			</View>
		</ReceiptLine>
	)
}

interface ReceiptProps {
	form: Correspondence
	studentName: string
	revision: ResponseRevision
	/** False once the answer is replaced or withdrawn. */
	isCurrent: boolean
}

export function Receipt({ form, studentName, revision, isCurrent }: ReceiptProps): ReactNode {
	const { sharing } = useDependencies()
	const { schoolClass, timeZone } = useCurrentClass()
	const slot = form.slots.find(({ id }) => id === revision.slotId)

	function handleSavePdf(): void {
		sharing
			.sharePdf(buildReceiptPdf({ form, schoolClass }, studentName, revision, isCurrent))
			.catch(showFailureToast)
	}

	return (
		<Card>
			<Row gap="md">
				{isCurrent ? (
					<IconBadge icon="checkmark-done" tone="success" />
				) : (
					<IconBadge icon="time" tone="neutral" />
				)}
				<Column isFlexible>
					<Text role="heading" variant="strong">
						{formatRevisionAction(revision)}
					</Text>
					<Text variant="caption" color="secondaryText">
						{formatZonedTime(revision.createdAt, timeZone)}
					</Text>
				</Column>
			</Row>
			<Divider />
			{listAnswerLines(form, revision, timeZone).map(({ label, values }, index) => (
				<ReceiptLine key={index} label={label}>
					<Text variant={values.length > 0 ? "strong" : "body"} selectable>
						{values.join("\n") || "No answer"}
					</Text>
				</ReceiptLine>
			))}
			{revision.signature && <SignatureLine signature={revision.signature} />}
			<ReceiptLine label="Receipt code">
				<Text variant="caption" selectable>
					{revision.contentHash}
				</Text>
			</ReceiptLine>
			{slot && isCurrent && (
				<CalendarButton form={form} slot={slot} studentId={revision.studentId} studentName={studentName} />
			)}
			<Button
				label="Save receipt as PDF"
				icon="download-outline"
				variant="secondary"
				isCompact
				onPress={handleSavePdf}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	signature: {
		width: 220,
		aspectRatio: SIGNATURE_ASPECT_RATIO,
		marginTop: theme.spacing.xs,
		borderRadius: theme.radius.sm,
		backgroundColor: theme.colors.inset,
	},
})
