import { zodResolver } from "@hookform/resolvers/zod"
import { capitalize } from "es-toolkit/string/capitalize"
import { useState, type ReactNode } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"
import { buildListEntrySchema, NOTE_LISTS, type NoteListName } from "../../domain/notes/noteList"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { saveNoteList } from "../../services/notes/noteListOperations"
import { FormSheet } from "../FormSheet"
import { FailureBanner, FormTextField, OnlineButton } from "../ui"

/** Android opens no keyboard for a field that is focused before the sheet's window has the input focus. */
const FOCUS_DELAY_MS = 150

interface ListEntrySheetProps {
	listName: NoteListName
	entries: string[]
	/** The entry to edit, or null to add one. */
	previousEntry: string | null
	onClose: () => void
}

export function ListEntrySheet({
	listName,
	entries,
	previousEntry,
	onClose,
}: ListEntrySheetProps): ReactNode {
	const { classId } = useCurrentClass()
	const { noun } = NOTE_LISTS[listName]
	// Fixed at mount: after a timeout, `entries` already shows the pending write that a retry repeats.
	const [baseEntries] = useState(entries)
	const entrySchema = buildListEntrySchema(
		listName,
		baseEntries.filter((entry) => entry !== previousEntry),
	)
	const form = useForm({
		resolver: zodResolver(z.object({ nextEntry: entrySchema })),
		defaultValues: { nextEntry: previousEntry ?? "" },
	})
	const save = useOperation(saveNoteList, { isFailureInline: true, onSuccess: onClose })

	const handleSave = form.handleSubmit(({ nextEntry }) => {
		if (previousEntry === null) return save.run({ classId, listName, entries: [...baseEntries, nextEntry] })
		const nextEntries = baseEntries.map((entry) => (entry === previousEntry ? nextEntry : entry))
		save.run({ classId, listName, entries: nextEntries, rename: { previousEntry, nextEntry } })
	})

	return (
		<FormSheet
			title={previousEntry === null ? `New ${noun}` : `Edit ${noun}`}
			footer={
				<OnlineButton
					label={`Save ${noun}`}
					offlineAction="save"
					isLoading={save.isPending}
					onPress={handleSave}
				/>
			}
			isDirty={form.formState.isDirty}
			onClose={onClose}
			onShown={() => setTimeout(() => form.setFocus("nextEntry"), FOCUS_DELAY_MS)}
		>
			<FormTextField
				control={form.control}
				name="nextEntry"
				label={capitalize(noun)}
				hint={
					listName === "areas" && previousEntry !== null ? "Existing notes get the new name too." : undefined
				}
				enterKeyHint="done"
				onSubmitEditing={() => void handleSave()}
			/>
			<FailureBanner failure={save.failure} />
		</FormSheet>
	)
}
