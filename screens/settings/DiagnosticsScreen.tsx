import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { OPTIONAL_PERMISSIONS, PERMISSION_STATUS_TAGS } from "../../components/settings/optionalPermissions"
import { usePermissionStatuses } from "../../components/settings/usePermissionStatuses"
import { Banner, Button, FormBody, ListCard, Row, Screen, Text } from "../../components/ui"
import { theme } from "../../helpers/theme"
import { useSession } from "../../hooks/useSession"
import { useIsOnline } from "../../hooks/useStore"
import { useUnsentCount } from "../../hooks/useUnsentCount"
import { readDeviceDiagnostics, type DiagnosticEntry } from "../../lib/diagnostics"
import { showFailureToast, showToast } from "../../lib/toast"

export function DiagnosticsScreen(): ReactNode {
	const { userId, context } = useSession()
	const statuses = usePermissionStatuses()
	const isOnline = useIsOnline()
	const unsentCount = useUnsentCount()

	const entries: DiagnosticEntry[] = [
		...readDeviceDiagnostics(),
		{ label: "Connection", value: isOnline ? "Connected" : "Not connected" },
		{ label: "Unsent items", value: String(unsentCount) },
		...OPTIONAL_PERMISSIONS.flatMap(({ name, title }) => {
			const status = statuses[name]
			return status ? { label: title, value: PERMISSION_STATUS_TAGS[status].label } : []
		}),
		{ label: "Account ID", value: userId },
	]

	async function shareEntries(): Promise<void> {
		const lines = entries.map(({ label, value }) => `${label}: ${value}`)
		const outcome = await context.sharing.shareText(["Bellpost", ...lines].join("\n"))
		if (outcome === "copied") showToast("Copied. Paste it into your message to support.")
	}

	return (
		<Screen title="App and device">
			<FormBody
				footer={
					<Button
						label="Share with support"
						icon="share-outline"
						onPress={() => void shareEntries().catch(showFailureToast)}
					/>
				}
			>
				<Banner
					tone="blue"
					icon="help-buoy"
					title="Something not working?"
					message="These details help support find out why. They hold no names, messages or photos."
				/>
				<ListCard>
					{entries.map(({ label, value }) => (
						<Row key={label} accessible justify="space-between" canWrap style={styles.entry}>
							<Text color="secondaryText">{label}</Text>
							<Text variant="strong" selectable style={styles.value}>
								{value}
							</Text>
						</Row>
					))}
				</ListCard>
			</FormBody>
		</Screen>
	)
}

const styles = StyleSheet.create({
	entry: { columnGap: theme.spacing.lg, paddingVertical: theme.spacing.md },
	value: { maxWidth: "100%" },
})
