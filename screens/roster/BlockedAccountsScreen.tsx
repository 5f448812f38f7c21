import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { BlockedAccountRow } from "../../components/roster/BlockedAccountRow"
import { Banner, EmptyPage, ListCard, PageScroll, ResultView, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import { blockedAccountsSubscription } from "../../services/roster/rosterSubscriptions"

export function BlockedAccountsScreen({ route }: StaticScreenProps<ClassScope>): ReactNode {
	const { className } = useCurrentClass()
	const result = useSubscription(blockedAccountsSubscription, { classId: route.params.classId })
	return (
		<Screen title="Blocked accounts" subtitle={className}>
			<ResultView result={result}>
				{(accounts) =>
					accounts.length === 0 ? (
						<EmptyPage
							icon="ban"
							tone="blue"
							title="Nobody is blocked"
							message="Accounts that you remove and block are listed here."
						/>
					) : (
						<PageScroll>
							<Banner
								tone="blue"
								icon="ban"
								title="They can't join, even with the code"
								message="After you unblock someone, give them the current code to join again."
							/>
							<ListCard>
								{accounts.map((account) => (
									<BlockedAccountRow key={account.id} account={account} />
								))}
							</ListCard>
						</PageScroll>
					)
				}
			</ResultView>
		</Screen>
	)
}
