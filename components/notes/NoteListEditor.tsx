import { compact } from "es-toolkit/array/compact"
import { without } from "es-toolkit/array/without"
import { capitalize } from "es-toolkit/string/capitalize"
import { useState, type ReactNode } from "react"
import { NOTE_LISTS, type NoteListName } from "../../domain/notes/noteList"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets, type SheetAction } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { saveNoteList } from "../../services/notes/noteListOperations"
import { Button, Icon, ListCard, ListRow } from "../ui"
import { ListEntrySheet } from "./ListEntrySheet"

export function NoteListEditor({
	listName,
	entries,
}: {
	listName: NoteListName
	entries: string[]
}): ReactNode {
	const { classId } = useCurrentClass()
	const { showMenu } = useSheets()
	const { noun, minCount } = NOTE_LISTS[listName]
	const [sheet, setSheet] = useState<{ previousEntry: string | null } | null>(null)
	const save = useOperation(saveNoteList, { isConcurrent: true })
	const saveEntries = (nextEntries: string[]): void => save.run({ classId, listName, entries: nextEntries })
	const removal = useOperation(saveNoteList, {
		isConcurrent: true,
		onSuccess: () =>
			showToast(`${capitalize(noun)} removed`, { label: "Undo", onPress: () => saveEntries(entries) }),
	})

	function handleOpenMenu(entry: string): void {
		const otherEntries = without(entries, entry)
		showMenu({
			title: `${capitalize(noun)} options`,
			message: entry,
			actions: compact<SheetAction | false>([
				{ label: "Edit", icon: "pencil", onPress: () => setSheet({ previousEntry: entry }) },
				entry !== entries[0] && {
					label: "Move to the top",
					icon: "arrow-up",
					onPress: () => saveEntries([entry, ...otherEntries]),
				},
				entries.length > minCount && {
					label: "Remove",
					description: "Existing notes stay as they are.",
					icon: "trash",
					isDestructive: true,
					onPress: () => removal.run({ classId, listName, entries: otherEntries }),
				},
			]),
		})
	}

	return (
		<>
			{entries.length > 0 && (
				<ListCard>
					{entries.map((entry) => (
						<ListRow
							key={entry}
							title={entry}
							trailing={<Icon name="ellipsis-vertical" color="secondaryText" />}
							hasChevron={false}
							onPress={() => handleOpenMenu(entry)}
						/>
					))}
				</ListCard>
			)}
			<Button label={`Add a ${noun}`} icon="add" onPress={() => setSheet({ previousEntry: null })} />
			{sheet && (
				<ListEntrySheet
					listName={listName}
					entries={entries}
					previousEntry={sheet.previousEntry}
					onClose={() => setSheet(null)}
				/>
			)}
		</>
	)
}
