import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { getFailureMessage } from "../../domain/failures"
import type { Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { useMediaUri } from "../../hooks/useMediaUri"
import { Banner, Button, Column, IconButton, Row } from "../ui"
import { useSavePhotos } from "./useSavePhotos"

interface LightboxFooterProps {
	photo: Attachment
	index: number
	photoCount: number
	onIndexChange: (index: number) => void
	onReload: () => void
}

/** Save, and paging buttons for a mouse, a keyboard or a screen reader. */
export function LightboxFooter({
	photo,
	index,
	photoCount,
	onIndexChange,
	onReload,
}: LightboxFooterProps): ReactNode {
	const { bottom } = useSafeAreaInsets()
	const { failure } = useMediaUri(photo.fileId)
	const { savedCount, savePhotos } = useSavePhotos()
	return (
		<Column gap="md" style={[styles.footer, { bottom }]}>
			{failure && (
				<Banner
					title="The full photo didn't load"
					message={getFailureMessage(failure)}
					action={{ label: "Try again", onPress: onReload }}
				/>
			)}
			<Row gap="xl" justify="center">
				{photoCount > 1 && (
					<IconButton
						icon="chevron-back"
						label="Previous photo"
						color="inverseText"
						background="text"
						isDisabled={index === 0}
						onPress={() => onIndexChange(index - 1)}
					/>
				)}
				<Button
					label="Save"
					accessibilityLabel="Save photo"
					icon="download-outline"
					variant="neutral"
					isCompact
					isLoading={savedCount !== null}
					onPress={() => savePhotos([photo])}
				/>
				{photoCount > 1 && (
					<IconButton
						icon="chevron-forward"
						label="Next photo"
						color="inverseText"
						background="text"
						isDisabled={index === photoCount - 1}
						onPress={() => onIndexChange(index + 1)}
					/>
				)}
			</Row>
		</Column>
	)
}

const styles = StyleSheet.create({
	footer: { position: "absolute", left: 0, right: 0, padding: theme.spacing.lg },
})
