import type { ReactNode } from "react"
import { useController, type Control } from "react-hook-form"
import { StyleSheet } from "react-native"
import type { SaveArticleInput } from "../../../domain/education/article"
import { addMonths } from "../../../domain/education/articleMonths"
import { formatMonth } from "../../../helpers/formatArticle"
import { theme } from "../../../helpers/theme"
import type { AttachmentUploads } from "../../../hooks/useAttachmentUploads"
import { AttachmentField } from "../../media/AttachmentField"
import { MediaImage } from "../../media/MediaImage"
import { Button, Card, Field, FormTextField, Row, Stepper } from "../../ui"
import { CATEGORY_OPTIONS } from "../categoryOptions"
import { ChipField } from "../ChipField"
import { ImageField } from "../ImageField"

const COVER_DIMENSION_PX = 1200

interface ArticleFieldsProps {
	control: Control<SaveArticleInput>
	uploads: AttachmentUploads
}

export function ArticleFields({ control, uploads }: ArticleFieldsProps): ReactNode {
	const month = useController({ control, name: "month" }).field
	const cover = useController({ control, name: "coverFileId" }).field
	const { field: attachments, formState } = useController({ control, name: "attachments" })
	return (
		<>
			<Card>
				<FormTextField control={control} name="title" label="Title" />
				<FormTextField
					control={control}
					name="body"
					label="Text"
					hint="Markdown: ## heading, **bold**, - list, [link](https://…). HTML and inline images aren't supported."
					multiline
					style={styles.body}
				/>
			</Card>
			<Card>
				<ChipField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
				<Field label="Month">
					<Row>
						<Stepper
							label="month"
							valueText={formatMonth(month.value)}
							canDecrease
							canIncrease
							onStep={(direction) => month.onChange(addMonths(month.value, direction))}
						/>
					</Row>
				</Field>
			</Card>
			<Card>
				<ImageField
					label="Cover"
					hint="Twice as wide as it is tall, with the subject in the middle"
					isOptional
					fileId={cover.value}
					maxDimensionPx={COVER_DIMENSION_PX}
					onChange={cover.onChange}
				>
					{cover.value && <MediaImage fileId={cover.value} label="Cover" style={styles.cover} />}
				</ImageField>
				{cover.value && (
					<Button label="Remove cover" variant="text" isCompact onPress={() => cover.onChange(null)} />
				)}
			</Card>
			<Card>
				<AttachmentField
					attachments={attachments.value}
					uploads={uploads}
					isSubmitted={formState.isSubmitted}
					focusRef={attachments.ref}
					onChange={attachments.onChange}
				/>
			</Card>
		</>
	)
}

const styles = StyleSheet.create({
	body: { minHeight: 300 },
	cover: { aspectRatio: 2, borderRadius: theme.radius.md },
})
