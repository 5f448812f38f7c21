import { useNavigation } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { ArchivedEmptyState } from "../../components/ArchivedEmptyState"
import { CorrespondenceCard } from "../../components/correspondence/list/CorrespondenceCard"
import { useFormLists } from "../../components/correspondence/list/useFormLists"
import { Button, EmptyState, ResultList, Screen, SegmentedControl } from "../../components/ui"
import type { Correspondence } from "../../domain/correspondence/correspondence"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useScaledWidth } from "../../hooks/useScaledWidth"

type Status = Correspondence["status"]

/** In points at the default text size. Below it, the icon of the header button would truncate the title. */
const MIN_WIDTH_WITH_ICON = 340

const SEGMENT_TEXT = {
	open: {
		label: "Open",
		emptyTitle: "No open forms",
		emptyMessage: "Forms to answer and sign will appear here.",
	},
	draft: {
		label: "Drafts",
		emptyTitle: "No drafts",
		emptyMessage: "Forms you save for later will appear here.",
	},
	closed: {
		label: "Closed",
		emptyTitle: "No closed forms",
		emptyMessage: "Forms move here after their due date.",
	},
}

export function CorrespondenceListScreen(): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit, membership } = useCurrentClass()
	const isNarrow = useScaledWidth() < MIN_WIDTH_WITH_ICON
	const [chosenStatus, setChosenStatus] = useState<Status>("open")
	const statuses: Status[] = canEdit ? ["open", "draft", "closed"] : ["open", "closed"]
	// Archiving the class removes Drafts while this tab stays mounted.
	const status = statuses.includes(chosenStatus) ? chosenStatus : "closed"
	const lists = useFormLists(status === "closed")
	const isCreationOffered = canEdit && status === "open"
	const handleCreate = (): void => navigation.navigate("CorrespondenceTemplates", { classId })

	function formatSegmentLabel(value: Status): string {
		const formCount = value === "closed" ? 0 : lists[value].data?.length
		return formCount ? `${SEGMENT_TEXT[value].label} ${formCount}` : SEGMENT_TEXT[value].label
	}

	function openForm(form: Correspondence): void {
		const scope = { classId, correspondenceId: form.id }
		if (form.status === "draft") navigation.navigate("CorrespondenceDraft", scope)
		else navigation.navigate("CorrespondenceDetail", scope)
	}

	return (
		<Screen
			title="Correspondence"
			subtitle={className}
			action={
				canEdit && (
					<Button
						label="New"
						accessibilityLabel="New form"
						icon={isNarrow ? undefined : "add"}
						isCompact
						onPress={handleCreate}
					/>
				)
			}
		>
			<ResultList
				result={lists[status]}
				header={
					<SegmentedControl
						segments={statuses.map((value) => ({ value, label: formatSegmentLabel(value) }))}
						value={status}
						onChange={setChosenStatus}
					/>
				}
				renderItem={(form) => <CorrespondenceCard form={form} onPress={() => openForm(form)} />}
				empty={
					membership.isClassArchived ? (
						<ArchivedEmptyState title={SEGMENT_TEXT[status].emptyTitle} />
					) : (
						<EmptyState
							icon="document-text"
							title={SEGMENT_TEXT[status].emptyTitle}
							message={
								isCreationOffered
									? "Collect signed consents, book consultations or fill after-school classes."
									: SEGMENT_TEXT[status].emptyMessage
							}
							action={isCreationOffered ? { label: "Create a form", onPress: handleCreate } : undefined}
						/>
					)
				}
			/>
		</Screen>
	)
}
