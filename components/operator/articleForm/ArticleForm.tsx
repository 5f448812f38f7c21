import { zodResolver } from "@hookform/resolvers/zod"
import { compact } from "es-toolkit/array/compact"
import { useState, type ReactNode } from "react"
import { useForm, useWatch } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { z } from "zod"
import {
	articleContentSchema,
	getArticleMediaItem,
	saveArticleSchema,
	type Article,
	type SaveArticleInput,
} from "../../../domain/education/article"
import { toMonth } from "../../../domain/education/articleMonths"
import { appendAttachment } from "../../../domain/media/attachment"
import { getDeviceTimeZone } from "../../../helpers/formatDate"
import { hasPostContent, hasSamePostText } from "../../../helpers/postContent"
import { theme } from "../../../helpers/theme"
import { useAttachmentUploads } from "../../../hooks/useAttachmentUploads"
import { useCloseScreen } from "../../../hooks/useCloseScreen"
import { useDraftFiles } from "../../../hooks/useDraftFiles"
import { useFormDraft } from "../../../hooks/useFormDraft"
import { useOperation } from "../../../hooks/useOperation"
import { useSavedItemGuard } from "../../../hooks/useSavedItemGuard"
import { createId } from "../../../lib/createId"
import { articleSubscription } from "../../../services/education/articleSubscriptions"
import { saveArticle } from "../../../services/operator/articleOperations"
import { ArticleView } from "../../education/ArticleView"
import { RestoredDraftBanner } from "../../RestoredDraftBanner"
import { SubmitButtons } from "../../SubmitButtons"
import { Footer, FormBody, layoutStyles, SegmentedControl, type ButtonProps } from "../../ui"
import { useStagedImageCleanup } from "../useStagedImageCleanup"
import { ArticleFields } from "./ArticleFields"

const MODES = [
	{ value: "write", label: "Write" },
	{ value: "preview", label: "Preview" },
] as const

const draftSchema = articleContentSchema.extend({
	articleId: z.string(),
	title: z.string(),
	body: z.string(),
})

function hasContent(values: SaveArticleInput): boolean {
	return hasPostContent(values) || values.coverFileId !== null
}

function getImageFileIds({ coverFileId }: SaveArticleInput): string[] {
	return compact([coverFileId])
}

function buildFormValues(article: Article | null): SaveArticleInput {
	if (article) return draftSchema.parse({ ...article, articleId: article.id })
	const month = toMonth(Date.now(), getDeviceTimeZone())
	return {
		title: "",
		month,
		category: "materials",
		coverFileId: null,
		body: "",
		attachments: [],
		status: "draft",
		articleId: createId(),
	}
}

/** `article` is null for a new one. */
export function ArticleForm({ article }: { article: Article | null }): ReactNode {
	const closeScreen = useCloseScreen()
	const [mode, setMode] = useState<"write" | "preview">("write")
	const [defaultValues] = useState(() => buildFormValues(article))
	const isPublished = defaultValues.status === "published"
	const form = useForm<SaveArticleInput>({ resolver: zodResolver(saveArticleSchema), defaultValues })
	const draft = useFormDraft(
		form,
		`article/${article?.id ?? "new"}`,
		draftSchema,
		article ? undefined : hasContent,
	)
	useStagedImageCleanup(form, getImageFileIds)
	const [articleId, attachments] = useWatch({ control: form.control, name: ["articleId", "attachments"] })
	const files = useDraftFiles(draft, (attachment) =>
		form.setValue("attachments", appendAttachment(form.getValues("attachments"), attachment)),
	)
	const uploads = useAttachmentUploads(
		getArticleMediaItem(articleId),
		attachments,
		article?.attachments ?? [],
		files,
	)
	// Errors are shown beside the fields.
	const showFields = (): void => setMode("write")
	const save = useOperation(saveArticle, {
		isFailureInline: true,
		onFailure: showFields,
		onSuccess(_output, { status }) {
			draft.clearDraft()
			uploads.releaseFiles()
			const change = status === "published" ? "published" : "unpublished"
			closeScreen(`Article ${status === defaultValues.status ? "saved" : change}`)
		},
	})
	useSavedItemGuard(form, {
		subscription: articleSubscription,
		parameters: !article && draft.isRestored ? { articleId } : null,
		discardChanges,
		getUnsavedValues: ({ title, body, month, category }, saved) =>
			hasSamePostText({ title, body }, saved) ? null : { title, body, month, category },
	})

	function handleSubmit(input: SaveArticleInput): void {
		if (!uploads.blockingMessage) return save.run(input)
		showFields()
		form.setFocus("attachments")
	}

	function discardChanges(): void {
		uploads.discardFiles()
		draft.discardDraft()
	}

	function buildAction(label: string, status: Article["status"]): ButtonProps {
		return {
			label,
			onPress() {
				form.setValue("status", status)
				void form.handleSubmit(handleSubmit, showFields)()
			},
		}
	}

	const buttons = (
		<SubmitButtons
			primaryAction={buildAction(isPublished ? "Save changes" : "Publish", "published")}
			secondaryAction={buildAction(isPublished ? "Unpublish" : "Save draft", "draft")}
			isPending={save.isPending}
		/>
	)

	return (
		<>
			<View style={[layoutStyles.column, styles.modeBar]}>
				<SegmentedControl segments={MODES} value={mode} onChange={setMode} />
			</View>
			{mode === "write" ? (
				<FormBody failure={save.failure} footer={buttons}>
					{draft.isRestored && <RestoredDraftBanner onDiscard={discardChanges} />}
					<ArticleFields control={form.control} uploads={uploads} />
				</FormBody>
			) : (
				<>
					<ArticleView article={form.getValues()} />
					<Footer>{buttons}</Footer>
				</>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	modeBar: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
})
