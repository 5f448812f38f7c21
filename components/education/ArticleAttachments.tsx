import { useState, type ReactNode } from "react"
import { ScrollView, StyleSheet } from "react-native"
import type { Attachment } from "../../domain/media/attachment"
import { formatCount } from "../../helpers/formatText"
import { AttachmentList } from "../media/AttachmentList"
import { Button, Footer } from "../ui"

/** A footer that shows a single document directly and collapses anything larger, to leave room for the text. */
export function ArticleAttachments({ attachments }: { attachments: Attachment[] }): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false)
	const isCollapsible = attachments.length > 1 || attachments.some(({ kind }) => kind === "photo")
	return (
		<Footer>
			{isCollapsible && (
				<Button
					label={`${isExpanded ? "Hide" : "Show"} ${formatCount(attachments.length, "attachment")}`}
					icon={isExpanded ? "chevron-down" : "download-outline"}
					variant="secondary"
					isCompact
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
			{(isExpanded || !isCollapsible) && (
				<ScrollView alwaysBounceVertical={false} style={styles.list}>
					<AttachmentList attachments={attachments} />
				</ScrollView>
			)}
		</Footer>
	)
}

const styles = StyleSheet.create({ list: { maxHeight: 220 } })
