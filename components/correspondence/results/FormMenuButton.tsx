import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { isFormClosed, type Correspondence } from "../../../domain/correspondence/correspondence"
import { theme } from "../../../helpers/theme"
import { useCloseScreen } from "../../../hooks/useCloseScreen"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useOperation } from "../../../hooks/useOperation"
import { useSheets, type SheetAction } from "../../../hooks/useSheets"
import { createId } from "../../../lib/createId"
import { showToast } from "../../../lib/toast"
import {
	closeCorrespondence,
	deleteCorrespondence,
	duplicateCorrespondence,
} from "../../../services/correspondence/correspondenceOperations"
import { IconButton } from "../../ui"

const AMENDMENT_LABELS = {
	survey: "Change due date",
	consultation: "Change due date or add times",
	afterschool: "Change dates or add seats",
}

interface FormMenuButtonProps {
	form: Correspondence
	canDelete: boolean
}

export function FormMenuButton({ form, canDelete }: FormMenuButtonProps): ReactNode {
	const navigation = useNavigation()
	const closeScreen = useCloseScreen()
	const { classId, canEdit } = useCurrentClass()
	const { showMenu, showConfirmation } = useSheets()
	const scope = { classId, correspondenceId: form.id }
	const closing = useOperation(closeCorrespondence, { onSuccess: () => showToast("Form closed") })
	const deletion = useOperation(deleteCorrespondence, { onSuccess: () => closeScreen("Form deleted") })
	const duplication = useOperation(duplicateCorrespondence, {
		onSuccess(_output, { copyId }) {
			showToast("Copy saved in Drafts")
			if (navigation.isFocused())
				navigation.dispatch(
					StackActions.replace("CorrespondenceDraft", { classId, correspondenceId: copyId }),
				)
		},
	})

	function confirmClosing(): void {
		showConfirmation({
			title: "Close this form?",
			message: "Parents can no longer submit or change an answer. You can reopen it later.",
			confirmLabel: "Close form",
			onConfirm: () => closing.run(scope),
		})
	}

	function confirmDeletion(): void {
		showConfirmation({
			title: "Delete this form?",
			message: "Its message, questions and attachments are deleted.",
			confirmLabel: "Delete form",
			isDestructive: true,
			onConfirm: () => deletion.run(scope),
		})
	}

	function listActions(): SheetAction[] {
		const actions: SheetAction[] = []
		const openAmendment = (): void => navigation.navigate("CorrespondenceAmend", scope)
		if (form.status !== "draft")
			actions.push({
				label: "View form",
				icon: "eye",
				onPress: () => navigation.navigate("CorrespondencePreview", scope),
			})
		if (!canEdit) return actions
		if (isFormClosed(form, Date.now())) {
			actions.push({ label: "Reopen", icon: "lock-open", onPress: openAmendment })
		} else if (form.status === "open") {
			actions.push({ label: AMENDMENT_LABELS[form.type], icon: "calendar", onPress: openAmendment })
			actions.push({ label: "Close now", icon: "lock-closed", onPress: confirmClosing })
		}
		actions.push({
			label: "Duplicate",
			icon: "copy",
			onPress: () => duplication.run({ ...scope, copyId: createId() }),
		})
		if (canDelete)
			actions.push({ label: "Delete", icon: "trash", isDestructive: true, onPress: confirmDeletion })
		return actions
	}

	if (closing.isPending || deletion.isPending || duplication.isPending)
		return (
			<ActivityIndicator
				aria-label="Saving"
				color={theme.colors.primary}
				style={{ width: theme.touchTargetSize }}
			/>
		)
	return (
		<IconButton
			icon="ellipsis-horizontal"
			label="Form options"
			onPress={() => showMenu({ title: "Form options", actions: listActions() })}
		/>
	)
}
