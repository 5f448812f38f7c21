import type { ReactNode } from "react"
import { Modal, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { useAppDispatch } from "../../hooks/useStore"
import { useSubscription } from "../../hooks/useSubscription"
import { showFailureToast } from "../../lib/toast"
import { profileSubscription } from "../../services/auth/profile"
import { endSession } from "../../services/auth/session"
import { NameForm } from "../settings/NameForm"
import { Button, Column, Icon, Row, Text } from "../ui"
import { Emblem } from "./Emblem"

/** Covers the app until an account whose provider shared no name has entered one. */
export function NamePrompt(): ReactNode {
	const dispatch = useAppDispatch()
	const { top } = useSafeAreaInsets()
	const profile = useSubscription(profileSubscription, {}).data
	if (profile?.displayName !== "") return null

	const handleSignOut = (): void => void dispatch(endSession()).catch(showFailureToast)
	const header = (
		<>
			<Row justify="flex-end">
				<Button label="Sign out" variant="text" isCompact onPress={handleSignOut} />
			</Row>
			<Column gap="md" align="center" style={styles.introduction}>
				<Emblem size={112} tileColor="primary" haloColor="surface">
					<Icon name="happy" size={40} color="inverseText" />
				</Emblem>
				<Text role="heading" variant="title" isCentered>
					What's your name?
				</Text>
				<Text color="secondaryText" isCentered>
					Your account didn't share one. You can change it later in Settings.
				</Text>
			</Column>
		</>
	)
	return (
		<Modal
			aria-label="Enter your name"
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={handleSignOut}
		>
			<View style={[styles.page, { paddingTop: top }]}>
				<NameForm profile={profile} submitLabel="Continue" header={header} />
			</View>
		</Modal>
	)
}

const styles = StyleSheet.create({
	page: { flex: 1, backgroundColor: theme.colors.background },
	introduction: { paddingBottom: theme.spacing.md },
})
