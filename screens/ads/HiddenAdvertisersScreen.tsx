import type { ReactNode } from "react"
import { useHiddenAdvertisers } from "../../components/ads/useHiddenAdvertisers"
import { Button, EmptyState, ListCard, ListRow, PageScroll, Screen, Text } from "../../components/ui"
import type { Advertiser } from "../../domain/ads/advertiser"
import { showToast } from "../../lib/toast"

export function HiddenAdvertisersScreen(): ReactNode {
	const { value: advertisers = [], isLoaded, setValue: setAdvertisers } = useHiddenAdvertisers()

	function restoreAdvertiser({ id, name }: Advertiser): void {
		setAdvertisers(advertisers.filter((advertiser) => advertiser.id !== id))
		showToast(`Ads from ${name} can appear again`)
	}

	return (
		<Screen title="Hidden advertisers">
			<PageScroll>
				{advertisers.length > 0 && (
					<>
						<ListCard>
							{advertisers.map((advertiser) => (
								<ListRow
									key={advertiser.id}
									title={advertiser.name}
									trailing={
										<Button
											label="Restore"
											accessibilityLabel={`Restore ${advertiser.name}`}
											variant="secondary"
											isCompact
											onPress={() => restoreAdvertiser(advertiser)}
										/>
									}
								/>
							))}
						</ListCard>
						<Text variant="detail" color="secondaryText" isCentered>
							This list is saved only on this device, until you sign out.
						</Text>
					</>
				)}
				{isLoaded && advertisers.length === 0 && (
					<EmptyState
						icon="eye-off"
						tone="blue"
						title="No hidden advertisers"
						message="To stop seeing an advertiser, open the menu on its ad in Education info."
					/>
				)}
			</PageScroll>
		</Screen>
	)
}
