import type { ReactNode } from "react"
import { SignOutRow } from "../../components/settings/SignOutRow"
import { ListCard, PageScroll, Screen } from "../../components/ui"

export function SettingsScreen(): ReactNode {
	return (
		<Screen title="Settings">
			<PageScroll>
				<ListCard>
					<SignOutRow />
				</ListCard>
			</PageScroll>
		</Screen>
	)
}
