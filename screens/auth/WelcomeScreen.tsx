import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { BrandIllustration } from "../../components/auth/BrandIllustration"
import { DataHandlingLink } from "../../components/auth/DataHandlingLink"
import { RoleCard } from "../../components/auth/RoleCard"
import { Column, layoutStyles, PageScroll, Text } from "../../components/ui"
import { theme } from "../../helpers/theme"

export function WelcomeScreen(): ReactNode {
	const navigation = useNavigation()
	const { top } = useSafeAreaInsets()
	return (
		<View style={[layoutStyles.fill, { paddingTop: top }]}>
			<PageScroll>
				<Column gap="xxl" justify="center" style={styles.content}>
					<BrandIllustration />
					<Column>
						<Text
							role="heading"
							variant="wordmark"
							color="primary"
							isCentered
							maxFontSizeMultiplier={theme.maxFontScale.header}
						>
							Bellpost
						</Text>
						<Text color="secondaryText" isCentered style={styles.tagline}>
							School news, signed and sorted.
						</Text>
					</Column>
					<Column gap="lg">
						<RoleCard
							icon="school"
							tone="violet"
							title="I'm a teacher"
							description="Use your school account"
							onPress={() => navigation.navigate("TeacherSignIn")}
						/>
						<RoleCard
							icon="heart"
							tone="primary"
							title="I'm a parent"
							description="Join with your class code"
							onPress={() => navigation.navigate("ParentSignIn")}
						/>
						<DataHandlingLink />
					</Column>
				</Column>
			</PageScroll>
		</View>
	)
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, width: "100%", maxWidth: 344, alignSelf: "center" },
	tagline: { fontSize: theme.typography.heading.fontSize },
})
