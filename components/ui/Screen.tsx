import { useNavigation } from "@react-navigation/native"
import { use, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { CurrentClassContext } from "../../hooks/useCurrentClass"
import { HeaderContext } from "./Button"
import { IconButton } from "./IconButton"
import { layoutStyles } from "./layoutStyles"
import { OfflineBar } from "./OfflineBar"
import { Column, Row } from "./Stack"
import { Text } from "./Text"

interface ScreenProps {
	title: string
	subtitle?: string
	/** Controls at the right of the header, of which at most one is pink. */
	action?: ReactNode
	hasBackButton?: boolean
	/** Lets the header span a wide window, for a screen whose content does. */
	isFullWidth?: boolean
	children: ReactNode
}

/** The frame of every route: header, offline bar and background. */
export function Screen({
	title,
	subtitle,
	action,
	hasBackButton = true,
	isFullWidth = false,
	children,
}: ScreenProps): ReactNode {
	const navigation = useNavigation()
	const isClassArchived = use(CurrentClassContext)?.membership.isClassArchived
	const { top } = useSafeAreaInsets()
	return (
		<View style={styles.screen}>
			<View style={[styles.header, { paddingTop: top }]}>
				<Row gap="sm" style={[!isFullWidth && layoutStyles.column, styles.headerContent]}>
					{hasBackButton && (
						<View style={styles.backButton}>
							<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
						</View>
					)}
					<Column isFlexible>
						<Text
							role="heading"
							variant="title"
							color="primary"
							numberOfLines={1}
							maxFontSizeMultiplier={theme.maxFontScale.header}
						>
							{title}
						</Text>
						{subtitle ? (
							<Text
								variant="caption"
								color="secondaryText"
								numberOfLines={1}
								maxFontSizeMultiplier={theme.maxFontScale.header}
							>
								{isClassArchived ? `Archived · ${subtitle}` : subtitle}
							</Text>
						) : null}
					</Column>
					<HeaderContext value>{action}</HeaderContext>
				</Row>
			</View>
			<OfflineBar />
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: theme.colors.background },
	header: {
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.divider,
		backgroundColor: theme.colors.surface,
	},
	headerContent: { minHeight: 64, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
	backButton: { marginLeft: -theme.spacing.md, marginRight: -theme.spacing.sm },
})
