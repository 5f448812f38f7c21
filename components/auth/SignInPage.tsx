import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { AuthProvider } from "../../domain/auth/user"
import { getFailureMessage } from "../../domain/failures"
import type { IconName } from "../../helpers/iconName"
import type { Tone } from "../../helpers/theme"
import { useIsOnline } from "../../hooks/useStore"
import { Banner, Column, Icon, PageScroll, Text } from "../ui"
import { DataHandlingLink } from "./DataHandlingLink"
import { Emblem } from "./Emblem"
import { ProviderButton } from "./ProviderButton"
import { useSignIn } from "./useSignIn"

interface SignInPageProps {
	icon: IconName
	tone: Tone
	heading: string
	description: string
	providers: AuthProvider[]
	footnote: string
	/** Shown under "Sign-in failed, try again". */
	failureHint?: string
}

export function SignInPage({
	icon,
	tone,
	heading,
	description,
	providers,
	footnote,
	failureHint,
}: SignInPageProps): ReactNode {
	const { startSignIn, pendingProvider, failure } = useSignIn()
	const isOnline = useIsOnline()
	return (
		<PageScroll>
			<Column gap="xl" justify="center" style={styles.content}>
				<Column gap="md" align="center">
					<Emblem size={128} tileColor={tone} haloColor="surface">
						<Icon name={icon} size={44} color="inverseText" />
					</Emblem>
					<Text role="heading" variant="title" isCentered>
						{heading}
					</Text>
					<Text color="secondaryText" isCentered>
						{description}
					</Text>
				</Column>
				<Column gap="md">
					{!isOnline && (
						<Banner tone="blue" icon="cloud-offline" title="Connect to the internet to sign in." />
					)}
					{isOnline && failure && (
						<Banner
							tone="danger"
							title={getFailureMessage(failure)}
							message={failure.reason === "sign-in-failed" ? failureHint : undefined}
						/>
					)}
					{providers.map((provider) => (
						<ProviderButton
							key={provider}
							provider={provider}
							isLoading={provider === pendingProvider}
							isDisabled={!isOnline || pendingProvider !== null}
							onPress={startSignIn}
						/>
					))}
				</Column>
				<Text variant="detail" color="secondaryText" isCentered>
					{footnote}
				</Text>
			</Column>
			<DataHandlingLink />
		</PageScroll>
	)
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, width: "100%", maxWidth: 344, alignSelf: "center" },
})
