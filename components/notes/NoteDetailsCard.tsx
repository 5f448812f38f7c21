import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import type { NoteContent } from "../../domain/notes/progressNote"
import { CaptureControls } from "../observations/CaptureControls"
import { DateField } from "../observations/DateField"
import type { Capture } from "../observations/useCapture"
import { Card, Field } from "../ui"

/** The date and photo of the enclosing note form. */
export function NoteDetailsCard({ capture }: { capture: Capture }): ReactNode {
	const { field } = useController<NoteContent, "photo">({ name: "photo" })
	return (
		<Card>
			<DateField />
			<Field label="Photo" isOptional error={capture.errorMessage}>
				<CaptureControls
					noun="photo"
					attachment={field.value}
					isStaging={capture.isStaging}
					sources={capture.getPickerSources("photo")}
					onRemove={() => field.onChange(null)}
				/>
			</Field>
		</Card>
	)
}
