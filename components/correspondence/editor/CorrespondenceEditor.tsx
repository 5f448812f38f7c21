import { zodResolver } from "@hookform/resolvers/zod"
import { useRef, useState, type ReactNode } from "react"
import { FormProvider, useForm, useWatch } from "react-hook-form"
import { StyleSheet } from "react-native"
import type { CorrespondenceContent } from "../../../domain/correspondence/correspondence"
import { hasSameContent, normalizeContent } from "../../../domain/correspondence/correspondenceInput"
import { appendAttachment } from "../../../domain/media/attachment"
import { useAttachmentUploads } from "../../../hooks/useAttachmentUploads"
import { useCloseScreen } from "../../../hooks/useCloseScreen"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useDraftFiles } from "../../../hooks/useDraftFiles"
import { useFormDraft } from "../../../hooks/useFormDraft"
import { useOperation } from "../../../hooks/useOperation"
import { useSavedItemGuard } from "../../../hooks/useSavedItemGuard"
import { createId } from "../../../lib/createId"
import { saveCorrespondence } from "../../../services/correspondence/correspondenceOperations"
import { formSubscription } from "../../../services/correspondence/correspondenceSubscriptions"
import { RestoredDraftBanner } from "../../RestoredDraftBanner"
import { SubmitButtons } from "../../SubmitButtons"
import { Column, FormBody, SegmentedControl } from "../../ui"
import { FormPreview } from "../answer/FormPreview"
import { EditorFields } from "./EditorFields"
import {
	draftValuesSchema,
	editorValuesSchema,
	publicationValuesSchema,
	type EditorValues,
} from "./editorValues"

const MODES = [
	{ value: "edit", label: "Edit" },
	{ value: "preview", label: "Preview" },
] as const

interface CorrespondenceEditorProps {
	/** Null for a form that has never been saved. */
	correspondenceId: string | null
	initialContent: CorrespondenceContent
	/** Identifies the unsaved changes that the device keeps. */
	storageName: string
}

export function CorrespondenceEditor({
	correspondenceId,
	initialContent,
	storageName,
}: CorrespondenceEditorProps): ReactNode {
	const { classId } = useCurrentClass()
	const closeScreen = useCloseScreen()
	const [mode, setMode] = useState<"edit" | "preview">("edit")
	const [defaultValues] = useState(() =>
		editorValuesSchema.parse({ ...initialContent, correspondenceId: correspondenceId ?? createId() }),
	)
	const isPublishingRef = useRef(false)
	const form = useForm<EditorValues>({
		// Normalizing first drops hidden fields, such as a text question's options, whose errors nobody could see.
		resolver: (values, context, options) =>
			zodResolver(isPublishingRef.current ? publicationValuesSchema : draftValuesSchema)(
				{ ...values, ...normalizeContent(values) },
				context,
				options,
			),
		defaultValues,
	})
	const draft = useFormDraft(form, `correspondence/${classId}/${storageName}`, editorValuesSchema)
	const [itemId, attachments] = useWatch({ control: form.control, name: ["correspondenceId", "attachments"] })
	const files = useDraftFiles(draft, (attachment) =>
		form.setValue("attachments", appendAttachment(form.getValues("attachments"), attachment)),
	)
	const uploads = useAttachmentUploads(
		{ classId, itemCollection: "correspondence", itemId },
		attachments,
		initialContent.attachments,
		files,
	)
	const save = useOperation(saveCorrespondence, {
		isFailureInline: true,
		onSuccess(_output, { isPublishing }) {
			draft.clearDraft()
			uploads.releaseFiles()
			closeScreen(isPublishing ? "Form published" : "Saved in Drafts")
		},
	})
	useSavedItemGuard(form, {
		subscription: formSubscription,
		parameters: correspondenceId === null && draft.isRestored ? { classId, correspondenceId: itemId } : null,
		discardChanges,
		getUnsavedValues: ({ correspondenceId, attachments, ...content }, saved) =>
			hasSameContent({ ...content, attachments }, saved) ? null : content,
	})

	function saveForm(isPublishing: boolean): void {
		isPublishingRef.current = isPublishing
		void form.handleSubmit(
			({ correspondenceId, ...content }) => {
				if (!uploads.blockingMessage) return save.run({ classId, correspondenceId, content, isPublishing })
				setMode("edit")
				form.setFocus("attachments")
			},
			() => setMode("edit"),
		)()
	}

	function discardChanges(): void {
		setMode("edit")
		uploads.discardFiles()
		draft.discardDraft()
	}

	return (
		<FormBody
			failure={save.failure}
			footer={
				<SubmitButtons
					primaryAction={{ label: "Publish", onPress: () => saveForm(true) }}
					secondaryAction={{ label: "Save draft", onPress: () => saveForm(false) }}
					offlineAction="publish"
					isPending={save.isPending}
				/>
			}
		>
			<SegmentedControl segments={MODES} value={mode} onChange={setMode} />
			{draft.isRestored && <RestoredDraftBanner onDiscard={discardChanges} />}
			{mode === "preview" && <FormPreview form={form.getValues()} />}
			{/* The fields stay mounted in the preview, so that a failed publication can scroll to its error. */}
			<Column gap="md" style={mode === "preview" && styles.hidden}>
				<FormProvider {...form}>
					<EditorFields type={initialContent.type} uploads={uploads} />
				</FormProvider>
			</Column>
		</FormBody>
	)
}

const styles = StyleSheet.create({ hidden: { display: "none" } })
