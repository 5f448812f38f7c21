import { zodResolver } from "@hookform/resolvers/zod"
import { useState, type ReactNode } from "react"
import { Controller, useForm } from "react-hook-form"
import { z } from "zod"
import { albumDetailsSchema, type Album, type AlbumDetails } from "../../domain/albums/album"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useOperation } from "../../hooks/useOperation"
import { useToday } from "../../hooks/useToday"
import { createId } from "../../lib/createId"
import { createAlbum, updateAlbum } from "../../services/albums/albumOperations"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { Card, DateTimeField, FormBody, FormTextField, OnlineButton } from "../ui"

const draftSchema = albumDetailsSchema.extend({ title: z.string() })

interface AlbumFormProps {
	/** The album to edit, or null to create one. */
	album: Album | null
	onSaved: (albumId: string) => void
}

export function AlbumForm({ album, onSaved }: AlbumFormProps): ReactNode {
	const { classId } = useCurrentClass()
	const today = useToday()
	const [albumId] = useState(() => album?.id ?? createId())
	const form = useForm<AlbumDetails>({
		resolver: zodResolver(albumDetailsSchema),
		defaultValues: { title: album?.title ?? "", date: album?.date ?? today },
	})
	const draft = useFormDraft(form, `album/${classId}/${album?.id ?? "new"}`, draftSchema)
	const save = useOperation(album ? updateAlbum : createAlbum, {
		isFailureInline: true,
		onSuccess() {
			draft.clearDraft()
			onSaved(albumId)
		},
	})

	return (
		<FormBody
			failure={save.failure}
			footer={
				<OnlineButton
					label={album ? "Save changes" : "Create album"}
					offlineAction="save this album"
					isLoading={save.isPending}
					onPress={form.handleSubmit((details) => save.run({ classId, albumId, details }))}
				/>
			}
		>
			{draft.isRestored && <RestoredDraftBanner onDiscard={draft.discardDraft} />}
			<Card>
				<FormTextField
					control={form.control}
					name="title"
					label="Title"
					placeholder="What did the class do?"
					autoFocus={!album}
				/>
				<Controller
					control={form.control}
					name="date"
					render={({ field, fieldState }) => (
						<DateTimeField
							label="Date"
							mode="date"
							value={field.value}
							error={fieldState.error?.message}
							onChange={field.onChange}
						/>
					)}
				/>
			</Card>
		</FormBody>
	)
}
