import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { AdCampaign } from "../../../domain/ads/campaign"
import type { CampaignStatus } from "../../../domain/ads/campaignStatus"
import { useCloseScreen } from "../../../hooks/useCloseScreen"
import { useOperation } from "../../../hooks/useOperation"
import { useSession } from "../../../hooks/useSession"
import { useSheets, type SheetAction } from "../../../hooks/useSheets"
import { showFailureToast, showToast } from "../../../lib/toast"
import {
	deleteCampaign,
	fetchCampaignCsv,
	setCampaignState,
	shareCampaignCsv,
} from "../../../services/operator/campaignOperations"
import { Button, IconButton, Row } from "../../ui"

interface CampaignActionsProps {
	campaign: AdCampaign
	status: CampaignStatus
}

/** The header controls of a campaign's report. */
export function CampaignActions({ campaign, status }: CampaignActionsProps): ReactNode {
	const navigation = useNavigation()
	const closeScreen = useCloseScreen()
	const { context } = useSession()
	const { showMenu, showConfirmation } = useSheets()
	const campaignId = campaign.id
	const ending = useOperation(setCampaignState, { onSuccess: () => showToast("Campaign ended") })
	const deletion = useOperation(deleteCampaign, { onSuccess: () => closeScreen("Draft deleted") })
	// The share sheet opens outside the operation, because it may stay open past the request timeout.
	const csvExport = useOperation(fetchCampaignCsv, {
		onSuccess: (csv) => void shareCampaignCsv(context, campaign, csv).catch(showFailureToast),
	})

	function handleEnd(): void {
		showConfirmation({
			title: "End this campaign?",
			message: "Its ads stop now and it can't be restarted. The report and the amount due are kept.",
			confirmLabel: "End campaign",
			isDestructive: true,
			onConfirm: () => ending.run({ campaignId, state: "ended" }),
		})
	}

	function handleDelete(): void {
		showConfirmation({
			title: "Delete this draft?",
			message: "The campaign, its creatives and their images are deleted.",
			confirmLabel: "Delete draft",
			isDestructive: true,
			onConfirm: () => deletion.run({ campaignId }),
		})
	}

	function handleMenu(): void {
		const actions: SheetAction[] = [
			{ label: "Edit", icon: "pencil", onPress: () => navigation.navigate("CampaignEdit", { campaignId }) },
		]
		if (status === "draft")
			actions.push({ label: "Delete", icon: "trash", isDestructive: true, onPress: handleDelete })
		else if (status !== "ended")
			actions.push({ label: "End now", icon: "stop", isDestructive: true, onPress: handleEnd })
		showMenu({ title: "Campaign options", actions })
	}

	return (
		<Row gap="xs">
			<IconButton icon="ellipsis-horizontal" label="Campaign options" onPress={handleMenu} />
			{status !== "draft" && (
				<Button
					label="CSV"
					accessibilityLabel="Export CSV"
					icon="share-outline"
					isCompact
					isLoading={csvExport.isPending}
					onPress={() => csvExport.run(campaign)}
				/>
			)}
		</Row>
	)
}
