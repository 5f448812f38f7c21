import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { isLinkUnconfirmed } from "../../domain/roster/linkChanges"
import { formatRelationToStudent, type ParentLink } from "../../domain/roster/parentLink"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { blockParent, confirmParentLinks, unlinkParent } from "../../services/roster/rosterOperations"
import { Avatar, Button, Column, layoutStyles, ListRow, Row } from "../ui"

interface ParentLinkRowProps {
	link: ParentLink
	studentLabel: string
}

/** A parent as the teacher sees them, with the actions that confirm or end the link. */
export function ParentLinkRow({ link, studentLabel }: ParentLinkRowProps): ReactNode {
	const { classId, parentId, parentName, studentId } = link
	const { canEdit } = useCurrentClass()
	const { showMenu } = useSheets()
	const confirmation = useOperation(confirmParentLinks, {
		onSuccess: () => showToast(`${parentName} confirmed`),
	})
	const removal = useOperation(unlinkParent, { onSuccess: () => showToast(`${parentName} unlinked`) })
	const block = useOperation(blockParent, {
		onSuccess: () => showToast(`${parentName} blocked. The class has a new invite code.`),
	})

	function handleUnlink(): void {
		showMenu({
			title: `Unlink ${parentName}?`,
			actions: [
				{
					label: "Wrong child",
					description: `Cancels their answers and bookings for ${studentLabel}. They can pick again.`,
					icon: "swap-horizontal",
					onPress: () => removal.run({ classId, parentId, studentId }),
				},
				{
					label: "Remove and block",
					description:
						"Removes them from the class, cancels their answers to open forms and replaces the invite code.",
					icon: "ban",
					isDestructive: true,
					onPress: () => block.run({ classId, parentId }),
				},
			],
		})
	}

	const isUnconfirmed = isLinkUnconfirmed(link)
	const unlinkButton = (
		<Button
			label="Unlink"
			accessibilityLabel={`Unlink ${parentName} from ${studentLabel}`}
			variant={isUnconfirmed ? "neutral" : "text"}
			isCompact
			isLoading={removal.isPending || block.isPending}
			onPress={handleUnlink}
		/>
	)
	return (
		<>
			<ListRow
				title={parentName}
				subtitle={`${isUnconfirmed ? "Joined as " : ""}${formatRelationToStudent(link.relation, studentLabel)}`}
				leading={<Avatar id={parentId} name={parentName} photoFileId={link.parentPhotoFileId} />}
				trailing={
					canEdit && !isUnconfirmed && <View style={layoutStyles.flushTextButton}>{unlinkButton}</View>
				}
			/>
			{canEdit && isUnconfirmed && (
				<Row gap="sm" style={styles.actions}>
					<Column isFlexible>{unlinkButton}</Column>
					<Column isFlexible>
						<Button
							label="Confirm"
							accessibilityLabel={`Confirm ${parentName} for ${studentLabel}`}
							icon="checkmark"
							variant="secondary"
							isCompact
							isLoading={confirmation.isPending}
							onPress={() => confirmation.run({ classId, linkIds: [link.id] })}
						/>
					</Column>
				</Row>
			)}
		</>
	)
}

const styles = StyleSheet.create({ actions: { paddingBottom: theme.spacing.lg } })
