import { useEffect, useState, type ReactNode } from "react"
import { Modal, ScrollView, StyleSheet } from "react-native"
import { Button, IconBadge, layoutStyles, ListCard, ListRow, Text } from "../../components/ui"
import { getToneForId, theme } from "../../helpers/theme"
import type { AccountRequest, ChooserOAuthClient } from "./chooserOAuthClient"
import { demoAccounts, type Account } from "./demoAccounts"

export function AccountChooser({ client }: { client: ChooserOAuthClient }): ReactNode {
	const [request, setRequest] = useState<AccountRequest | null>(null)

	useEffect(() => {
		client.onRequest = setRequest
	}, [client])

	function handleChoose(account: Account | null): void {
		request?.onChoose(account)
		setRequest(null)
	}

	if (!request) return null
	const accounts = Object.values(demoAccounts).filter((account) => account.role === request.role)
	return (
		<Modal aria-label="Choose a demo account" onRequestClose={() => handleChoose(null)}>
			<ScrollView
				style={styles.page}
				contentContainerStyle={[layoutStyles.column, layoutStyles.page, styles.content]}
			>
				<Text role="heading" variant="title">
					Choose a demo account
				</Text>
				<ListCard>
					{accounts.map((account) => (
						<ListRow
							key={account.id}
							title={account.name}
							subtitle={account.description}
							leading={<IconBadge icon="person" tone={getToneForId(account.id)} />}
							onPress={() => handleChoose(account)}
						/>
					))}
				</ListCard>
				<Button label="Cancel" variant="text" onPress={() => handleChoose(null)} />
			</ScrollView>
		</Modal>
	)
}

const styles = StyleSheet.create({
	page: { backgroundColor: theme.colors.background },
	content: { paddingVertical: 64 },
})
