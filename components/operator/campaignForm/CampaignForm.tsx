import { zodResolver } from "@hookform/resolvers/zod"
import { compact } from "es-toolkit/array/compact"
import { useState, type ReactNode } from "react"
import { useFieldArray, useForm } from "react-hook-form"
import type { AdCampaign, SaveCampaignInput } from "../../../domain/ads/campaign"
import { MAX_CREATIVE_COUNT } from "../../../domain/ads/creative"
import { useCloseScreen } from "../../../hooks/useCloseScreen"
import { useFormDraft } from "../../../hooks/useFormDraft"
import { useOperation } from "../../../hooks/useOperation"
import { useSavedItemGuard } from "../../../hooks/useSavedItemGuard"
import { saveCampaign } from "../../../services/operator/campaignOperations"
import { campaignSubscription } from "../../../services/operator/campaignSubscriptions"
import { RestoredDraftBanner } from "../../RestoredDraftBanner"
import { SubmitButtons } from "../../SubmitButtons"
import { Button, Card, FormBody, FormTextField, type ButtonProps } from "../../ui"
import { CATEGORY_OPTIONS } from "../categoryOptions"
import { ChipField } from "../ChipField"
import { useStagedImageCleanup } from "../useStagedImageCleanup"
import { BookingFields } from "./BookingFields"
import {
	buildCampaignFormValues,
	buildEmptyCreative,
	campaignDraftSchema,
	campaignFormSchema,
	getUnsavedCampaignValues,
	type CampaignFormValues,
} from "./campaignFormSchema"
import { CreativeFields } from "./CreativeFields"

function getImageFileIds({ creatives }: CampaignFormValues): string[] {
	return compact(creatives.map((creative) => creative.imageFileId))
}

/** `campaign` is null for a new one. */
export function CampaignForm({ campaign }: { campaign: AdCampaign | null }): ReactNode {
	const closeScreen = useCloseScreen()
	const [defaultValues] = useState(() => buildCampaignFormValues(campaign))
	const form = useForm<CampaignFormValues, unknown, SaveCampaignInput>({
		resolver: zodResolver(campaignFormSchema),
		defaultValues,
	})
	const { control } = form
	const creatives = useFieldArray({ control, name: "creatives" })
	const draft = useFormDraft(form, `campaign/${campaign?.id ?? "new"}`, campaignDraftSchema)
	useStagedImageCleanup(form, getImageFileIds)
	useSavedItemGuard(form, {
		subscription: campaignSubscription,
		parameters: !campaign && draft.isRestored ? { campaignId: form.getValues("campaignId") } : null,
		discardChanges: draft.discardDraft,
		getUnsavedValues: getUnsavedCampaignValues,
	})
	const save = useOperation(saveCampaign, {
		isFailureInline: true,
		onSuccess(_output, { isLaunching }) {
			draft.clearDraft()
			closeScreen(isLaunching ? "Campaign launched" : "Campaign saved")
		},
	})

	function buildAction(label: string, isLaunching: boolean): ButtonProps {
		return { label, onPress: form.handleSubmit((input) => save.run({ ...input, isLaunching })) }
	}

	const actions =
		campaign && campaign.state !== "draft"
			? { primaryAction: buildAction("Save changes", false) }
			: { primaryAction: buildAction("Launch", true), secondaryAction: buildAction("Save draft", false) }

	return (
		<FormBody failure={save.failure} footer={<SubmitButtons {...actions} isPending={save.isPending} />}>
			{draft.isRestored && <RestoredDraftBanner onDiscard={draft.discardDraft} />}
			<Card>
				<FormTextField control={control} name="name" label="Campaign name" hint="Readers don't see it" />
				<FormTextField
					control={control}
					name="advertiserName"
					label="Advertiser"
					hint="Use the same name in each of its campaigns"
					autoCapitalize="words"
				/>
				<FormTextField
					control={control}
					name="destinationUrl"
					label="Destination"
					placeholder="https://"
					inputMode="url"
					autoCapitalize="none"
					autoCorrect={false}
				/>
				<ChipField
					control={control}
					name="category"
					label="Category"
					hint="Every campaign also runs under All"
					options={[{ value: null, label: "Any" }, ...CATEGORY_OPTIONS]}
				/>
			</Card>
			<BookingFields control={control} hasImpressions={Boolean(campaign?.impressionCount)} />
			{creatives.fields.map((field, index) => (
				<CreativeFields
					key={field.id}
					control={control}
					index={index}
					takenDownIds={campaign?.takenDownCreativeIds ?? []}
					onRemove={creatives.fields.length > 1 ? () => creatives.remove(index) : undefined}
				/>
			))}
			{creatives.fields.length < MAX_CREATIVE_COUNT && (
				<Button
					label="Add a creative"
					icon="add"
					variant="secondary"
					onPress={() => creatives.append(buildEmptyCreative())}
				/>
			)}
		</FormBody>
	)
}
