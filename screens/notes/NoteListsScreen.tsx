import type { StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { NoteListEditor } from "../../components/notes/NoteListEditor"
import { useNoteList } from "../../components/notes/useNoteList"
import { PageScroll, PendingState, Screen, SegmentedControl, Text } from "../../components/ui"
import type { NoteListName } from "../../domain/notes/noteList"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"

const SEGMENTS = [
	{ value: "areas", label: "Subjects" },
	{ value: "phrases", label: "Phrases" },
] as const

const DESCRIPTIONS = {
	areas: "Every note has one of these subjects. They are also the columns of the coverage table.",
	phrases: "Sentences you write often. One tap adds a phrase to a note.",
}

export function NoteListsScreen({ route }: StaticScreenProps<ClassScope & { listName?: string }>): ReactNode {
	const { className } = useCurrentClass()
	const [listName, setListName] = useState<NoteListName>(
		route.params.listName === "phrases" ? "phrases" : "areas",
	)
	const { data: entries, failure } = useNoteList(listName)
	return (
		<Screen title="Subjects and phrases" subtitle={className}>
			<PageScroll>
				<SegmentedControl segments={SEGMENTS} value={listName} onChange={setListName} />
				<Text variant="detail" color="secondaryText">
					{DESCRIPTIONS[listName]}
				</Text>
				{entries ? (
					<NoteListEditor listName={listName} entries={entries} />
				) : (
					<PendingState failure={failure} />
				)}
			</PageScroll>
		</Screen>
	)
}
