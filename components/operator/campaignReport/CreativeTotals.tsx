import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { AdCampaign } from "../../../domain/ads/campaign"
import { listCreativeTotals } from "../../../domain/ads/campaignReport"
import { formatClickThroughRate } from "../../../helpers/formatCampaign"
import { formatCount } from "../../../helpers/formatText"
import { theme } from "../../../helpers/theme"
import { MediaImage } from "../../media/MediaImage"
import { IconBadge, ListCard, ListRow } from "../../ui"

export function CreativeTotals({ campaign }: { campaign: AdCampaign }): ReactNode {
	return (
		<ListCard>
			{listCreativeTotals(campaign).map((total) => {
				const creative = campaign.creatives.find(({ id }) => id === total.id)
				const removalNote = creative ? "" : " (removed)"
				const note = campaign.takenDownCreativeIds.includes(total.id) ? " (taken down)" : removalNote
				return (
					<ListRow
						key={total.id}
						leading={
							creative ? (
								<MediaImage fileId={creative.imageFileId} label="" style={styles.image} />
							) : (
								<IconBadge icon="trash" tone="neutral" />
							)
						}
						title={total.headline + note}
						subtitle={`${formatCount(total.impressionCount, "impression")}\n${formatCount(total.clickCount, "click")} · ${formatClickThroughRate(total)}`}
					/>
				)
			})}
		</ListCard>
	)
}

const styles = StyleSheet.create({ image: { width: 44, height: 44, borderRadius: theme.radius.sm } })
