import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { z } from "zod"
import { NewNoteForm } from "../../components/notes/NewNoteForm"
import { useNoteList } from "../../components/notes/useNoteList"
import { FormScreen } from "../../components/observations/FormScreen"
import { PendingPage } from "../../components/ui"
import { NOTE_LISTS } from "../../domain/notes/noteList"
import type { ClassScope } from "../../domain/schemas"
import { useStoredValue } from "../../hooks/useStoredValue"

const lastAreaSchema = z.string()

export function NoteComposeScreen({
	route,
}: StaticScreenProps<ClassScope & { studentId?: string; area?: string }>): ReactNode {
	const { classId, studentId } = route.params
	const areaList = useNoteList("areas")
	const lastArea = useStoredValue(`lastNoteArea/${classId}`, lastAreaSchema)
	// A list that cannot be loaded must not stop the teacher from writing.
	const areas = areaList.failure ? NOTE_LISTS.areas.defaultEntries : areaList.data
	const preferredArea = route.params.area ?? lastArea.value
	const area = areas?.find((entry) => entry === preferredArea) ?? areas?.[0]

	return (
		<FormScreen title="New note">
			{(students) =>
				areas && area !== undefined && lastArea.isLoaded ? (
					<NewNoteForm
						students={students}
						areas={areas}
						target={{ area, studentIds: studentId ? [studentId] : [] }}
						onAreaUsed={lastArea.setValue}
					/>
				) : (
					<PendingPage failure={null} />
				)
			}
		</FormScreen>
	)
}
