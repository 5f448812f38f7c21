import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { findUnconfirmedFirstLinks, isLinkUnconfirmed } from "../../domain/roster/linkChanges"
import { formatRelationToStudent } from "../../domain/roster/parentLink"
import { formatCount } from "../../helpers/formatText"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { confirmParentLinks } from "../../services/roster/rosterOperations"
import { Button, GroupTitle, ListCard, Row } from "../ui"
import { ParentLinkRow } from "./ParentLinkRow"
import type { RosterStudent } from "./useRoster"

export function UnconfirmedLinkList({ roster }: { roster: RosterStudent[] }): ReactNode {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const confirmation = useOperation(confirmParentLinks, {
		onSuccess: (_output, { linkIds }) => showToast(`${formatCount(linkIds.length, "parent")} confirmed`),
	})
	const entries = roster.flatMap(({ links, label }) =>
		links.filter(isLinkUnconfirmed).map((link) => ({ link, label })),
	)
	const firstLinkIds = findUnconfirmedFirstLinks(roster.flatMap((student) => student.links)).map(
		(link) => link.id,
	)

	function handleConfirmAll(): void {
		const parentLines = entries
			.filter(({ link }) => firstLinkIds.includes(link.id))
			.map(({ link, label }) => `• ${link.parentName}, ${formatRelationToStudent(link.relation, label)}`)
		const paragraphs = [
			"They will see the notes, points and records that you share about their child.",
			parentLines.join("\n"),
		]
		if (entries.length > firstLinkIds.length)
			paragraphs.push("The others picked a child who has another parent linked. Confirm them one at a time.")
		showConfirmation({
			title: `Confirm ${formatCount(firstLinkIds.length, "parent")}?`,
			message: paragraphs.join("\n\n"),
			confirmLabel: "Confirm",
			onConfirm: () => confirmation.run({ classId, linkIds: firstLinkIds }),
		})
	}

	if (entries.length === 0) return null
	return (
		<>
			<Row justify="space-between" canWrap style={styles.titleRow}>
				<View style={styles.title}>
					<GroupTitle title={`${formatCount(entries.length, "parent")} to confirm`} />
				</View>
				{firstLinkIds.length > 1 && (
					<Button
						label={
							firstLinkIds.length === entries.length
								? "Confirm all"
								: `Confirm ${firstLinkIds.length} at once`
						}
						variant="text"
						isCompact
						isLoading={confirmation.isPending}
						onPress={handleConfirmAll}
					/>
				)}
			</Row>
			<ListCard>
				{entries.map(({ link, label }) => (
					<ParentLinkRow key={link.id} link={link} studentLabel={label} />
				))}
			</ListCard>
		</>
	)
}

const styles = StyleSheet.create({
	// The button's touch target extends into the gaps between the cards.
	titleRow: {
		minHeight: theme.touchTargetSize,
		marginTop: -theme.spacing.sm,
		marginBottom: -theme.spacing.md,
	},
	// Equals the top padding of GroupTitle, so that its text is centered like the button's.
	title: { flexShrink: 1, paddingBottom: theme.spacing.xs },
})
