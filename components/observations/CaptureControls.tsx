import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import type { Attachment } from "../../domain/media/attachment"
import { logError } from "../../helpers/logError"
import { theme } from "../../helpers/theme"
import { useSession } from "../../hooks/useSession"
import { useSheets } from "../../hooks/useSheets"
import { releaseAttachment } from "../../services/media/attachments"
import { Button, Column, Row, Text } from "../ui"
import { ObservationMedia } from "./ObservationMedia"
import type { CaptureSource } from "./useCapture"

interface CaptureControlsProps {
	/** What the user calls the file: "photo", "recording". */
	noun: string
	attachment: Attachment | null
	isStaging: boolean
	sources: CaptureSource[]
	onRemove: () => void
}

/** The buttons that add a form's one file, or that file with a button that removes it. */
export function CaptureControls({
	noun,
	attachment,
	isStaging,
	sources,
	onRemove,
}: CaptureControlsProps): ReactNode {
	const { context } = useSession()
	const { showConfirmation } = useSheets()

	function handleRemove(removedAttachment: Attachment): void {
		showConfirmation({
			title: `Remove this ${noun}?`,
			message: `If it was made in Bellpost, there is no other copy of this ${noun}.`,
			confirmLabel: `Remove ${noun}`,
			isDestructive: true,
			onConfirm() {
				onRemove()
				releaseAttachment(context, removedAttachment).catch(logError)
			},
		})
	}

	if (isStaging) {
		return (
			<Row gap="sm" justify="center" role="status" aria-busy style={styles.staging}>
				<ActivityIndicator aria-hidden color={theme.colors.primary} />
				<Text variant="label" color="secondaryText">{`Preparing the ${noun}`}</Text>
			</Row>
		)
	}
	if (attachment) {
		return (
			<Column gap="sm">
				<ObservationMedia attachment={attachment} />
				<Button
					label={`Remove ${noun}`}
					icon="trash-outline"
					variant="neutral"
					isCompact
					onPress={() => handleRemove(attachment)}
				/>
			</Column>
		)
	}
	return (
		<Row gap="sm" canWrap>
			{sources.map((source) => (
				<View key={source.label} style={styles.source}>
					<Button {...source} variant="secondary" isCompact />
				</View>
			))}
		</Row>
	)
}

const styles = StyleSheet.create({ staging: { minHeight: theme.touchTargetSize }, source: { flexGrow: 1 } })
