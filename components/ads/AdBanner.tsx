import { Image } from "expo-image"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { AdCreative } from "../../domain/ads/creative"
import { theme } from "../../helpers/theme"
import { Column, Icon, IconButton, layoutStyles, Row, Tag, Text, Touchable } from "../ui"

const IMAGE_SIZE = 64

interface AdBannerProps {
	advertiserName: string
	creative: AdCreative
	imageUri: string | null
	/** A preview has neither handler. */
	onPress?: () => void
	onMenuPress?: () => void
}

export function AdBanner({
	advertiserName,
	creative,
	imageUri,
	onPress,
	onMenuPress,
}: AdBannerProps): ReactNode {
	const content = (
		<Row gap="md" style={styles.content}>
			<View style={styles.imageFrame}>
				{imageUri ? (
					<Image
						source={{ uri: imageUri }}
						accessibilityLabel={creative.imageAltText}
						cachePolicy="memory"
						style={StyleSheet.absoluteFill}
					/>
				) : (
					<Icon name="image-outline" color="inputBorder" />
				)}
			</View>
			<Column isFlexible>
				<Text variant="strong">{creative.headline}</Text>
				<Text variant="detail" color="secondaryText">
					{creative.tagline}
				</Text>
				<Text variant="label" color="primary">
					{creative.callToAction}
				</Text>
			</Column>
		</Row>
	)
	return (
		<View style={styles.banner}>
			<Row gap="sm" style={styles.header}>
				<Tag label="Ad" />
				<Text variant="caption" color="secondaryText" numberOfLines={2} style={layoutStyles.fill}>
					{advertiserName}
				</Text>
				{onMenuPress && <IconButton icon="ellipsis-horizontal" label="Ad options" onPress={onMenuPress} />}
			</Row>
			{onPress ? (
				<Touchable accessibilityHint="Opens the advertiser's website" onPress={onPress}>
					{content}
				</Touchable>
			) : (
				content
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	banner: {
		borderRadius: theme.radius.lg,
		borderWidth: 1,
		borderColor: theme.colors.chipBorder,
		backgroundColor: theme.colors.inset,
	},
	header: { minHeight: theme.touchTargetSize, marginTop: 2, paddingLeft: 14, paddingRight: theme.spacing.xs },
	content: { paddingHorizontal: 14, paddingBottom: 14 },
	imageFrame: {
		width: IMAGE_SIZE,
		height: IMAGE_SIZE,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.neutralTint,
	},
})
