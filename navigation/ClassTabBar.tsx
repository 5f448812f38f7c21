import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { CountBadge, Icon, layoutStyles, Row, Text, Touchable } from "../components/ui"
import { theme } from "../helpers/theme"
import { useBottomInset } from "../hooks/useBottomInset"

const TAB_ICONS: Record<string, "megaphone" | "document-text" | "images" | "chatbubbles" | "grid"> = {
	Notices: "megaphone",
	Correspondence: "document-text",
	Album: "images",
	Chat: "chatbubbles",
	More: "grid",
}

export function ClassTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
	const paddingBottom = useBottomInset()
	return (
		<View style={[styles.bar, { paddingBottom }]}>
			<Row role="tablist" style={layoutStyles.column}>
				{state.routes.map(({ key, name }, index) => {
					const isActive = index === state.index
					const icon = TAB_ICONS[name] ?? "grid"
					const badgeCount = Number(descriptors[key]?.options.tabBarBadge ?? 0)
					return (
						<Touchable
							key={key}
							role="tab"
							aria-selected={isActive}
							aria-label={badgeCount > 0 ? `${name}, ${badgeCount} new` : name}
							onPress={() => navigation.navigate(name)}
							style={styles.tab}
						>
							<View
								style={[
									styles.icon,
									{ backgroundColor: isActive ? theme.colors.primary : theme.colors.surface },
								]}
							>
								<Icon
									name={isActive ? icon : `${icon}-outline`}
									size={22}
									color={isActive ? "inverseText" : "secondaryText"}
								/>
							</View>
							<Text
								variant={isActive ? "tag" : "caption"}
								color={isActive ? "primary" : "secondaryText"}
								numberOfLines={1}
								maxFontSizeMultiplier={theme.maxFontScale.tabBar}
							>
								{name}
							</Text>
							<View style={styles.badge}>
								<CountBadge count={badgeCount} />
							</View>
						</Touchable>
					)
				})}
			</Row>
		</View>
	)
}

const styles = StyleSheet.create({
	bar: {
		paddingHorizontal: theme.spacing.xs,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
		backgroundColor: theme.colors.surface,
	},
	// Tabs grow from their label's width, so that "Correspondence" fits at 320 pt.
	tab: { flexGrow: 1, minWidth: theme.touchTargetSize, alignItems: "center", gap: 2, paddingVertical: 6 },
	icon: {
		width: 40,
		height: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
	},
	badge: { position: "absolute", top: 2, left: "50%", marginLeft: 6, width: 40, alignItems: "flex-start" },
})
