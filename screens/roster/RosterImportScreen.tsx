import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { useCallback, type ReactNode } from "react"
import { useForm, useWatch } from "react-hook-form"
import { z } from "zod"
import { RosterPreviewForm } from "../../components/roster/RosterPreviewForm"
import { RosterSourceForm } from "../../components/roster/RosterSourceForm"
import { Button, ResultView, Screen } from "../../components/ui"
import {
	buildRosterPreview,
	rosterPreviewSchema,
	type RosterPreview,
} from "../../domain/roster/import/previewRows"
import type { ClassScope } from "../../domain/schemas"
import { formatCount } from "../../helpers/formatText"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useSheets } from "../../hooks/useSheets"
import { useStudents } from "../../hooks/useStudents"
import { createId } from "../../lib/createId"

const draftSchema = z.object({ text: z.string(), preview: rosterPreviewSchema.nullable() })

export function RosterImportScreen({ route }: StaticScreenProps<ClassScope>): ReactNode {
	const { className } = useCurrentClass()
	const navigation = useNavigation()
	const closeScreen = useCloseScreen()
	const { showConfirmation } = useSheets()
	const students = useStudents()
	const form = useForm<z.infer<typeof draftSchema>>({ defaultValues: { text: "", preview: null } })
	const draft = useFormDraft(form, `rosterImport/${route.params.classId}`, draftSchema)
	const [text, preview] = useWatch({ control: form.control, name: ["text", "preview"] })

	const handlePreviewUpdate = useCallback(
		(update: (preview: RosterPreview) => RosterPreview) => {
			const currentPreview = form.getValues("preview")
			if (currentPreview) form.setValue("preview", update(currentPreview))
		},
		[form],
	)

	function handleAdded(studentCount: number): void {
		draft.clearDraft()
		closeScreen(`${formatCount(studentCount, "student")} added`)
	}

	function handleStartOver(): void {
		showConfirmation({
			title: "Start over?",
			message: "Corrections that you made in this preview will be lost.",
			confirmLabel: "Start over",
			onConfirm: () => form.setValue("preview", null),
		})
	}

	const headerAction = preview
		? { label: "Start over", onPress: handleStartOver }
		: { label: "Later", onPress: navigation.goBack }
	return (
		<Screen
			title="Add students"
			subtitle={className}
			action={<Button {...headerAction} variant="text" isCompact />}
		>
			<ResultView result={students}>
				{(roster) =>
					preview ? (
						<RosterPreviewForm
							preview={preview}
							students={roster}
							onUpdate={handlePreviewUpdate}
							onAdded={handleAdded}
						/>
					) : (
						<RosterSourceForm
							text={text}
							isRosterEmpty={roster.length === 0}
							onChangeText={(nextText) => form.setValue("text", nextText)}
							onParsed={(parsedRoster) =>
								form.setValue("preview", buildRosterPreview(parsedRoster, roster, createId))
							}
						/>
					)
				}
			</ResultView>
		</Screen>
	)
}
