import type { ReactNode } from "react"
import { Controller, useWatch } from "react-hook-form"
import { useSheets } from "../../../hooks/useSheets"
import { Banner, Card, FormTextField, GroupTitle, IconButton, Row } from "../../ui"
import { CreativePreview } from "../CreativePreview"
import { ImageField } from "../ImageField"
import type { CampaignFormControl } from "./campaignFormSchema"

const IMAGE_DIMENSION_PX = 360

interface CreativeFieldsProps {
	control: CampaignFormControl
	index: number
	takenDownIds: string[]
	/** Absent for the only creative. */
	onRemove?: () => void
}

/** The preview is outside the card, so that it has the width that readers see. */
export function CreativeFields({ control, index, takenDownIds, onRemove }: CreativeFieldsProps): ReactNode {
	const { showConfirmation } = useSheets()
	const [advertiserName, creatives] = useWatch({ control, name: ["advertiserName", "creatives"] })
	const creative = creatives[index]
	const title = `Creative ${index + 1}`

	function confirmRemoval(onConfirm: () => void): void {
		showConfirmation({
			title: `Remove ${title.toLowerCase()}?`,
			message: "Its image and text are removed when you save. Its results stay in the report.",
			confirmLabel: "Remove creative",
			isDestructive: true,
			onConfirm,
		})
	}

	return (
		<>
			<Row justify="space-between">
				<GroupTitle title={title} />
				{onRemove && (
					<IconButton
						icon="trash-outline"
						label={`Remove ${title.toLowerCase()}`}
						color="secondaryText"
						onPress={() => confirmRemoval(onRemove)}
					/>
				)}
			</Row>
			{creative && takenDownIds.includes(creative.id) && (
				<Banner
					tone="danger"
					title="Taken down"
					message="It no longer runs. Add a new creative to replace it."
				/>
			)}
			{creative && <CreativePreview advertiserName={advertiserName} creative={creative} />}
			<Card>
				<FormTextField control={control} name={`creatives.${index}.headline`} label="Headline" />
				<FormTextField control={control} name={`creatives.${index}.tagline`} label="One line of text" />
				<FormTextField control={control} name={`creatives.${index}.callToAction`} label="Call to action" />
				<Controller
					control={control}
					name={`creatives.${index}.imageFileId`}
					render={({ field, fieldState }) => (
						<ImageField
							label="Image"
							hint="Shown as a square"
							fileId={field.value}
							maxDimensionPx={IMAGE_DIMENSION_PX}
							error={fieldState.error?.message}
							focusRef={field.ref}
							onChange={field.onChange}
						/>
					)}
				/>
				<FormTextField
					control={control}
					name={`creatives.${index}.imageAltText`}
					label="Image description"
					hint="Read aloud by screen readers"
				/>
			</Card>
		</>
	)
}
