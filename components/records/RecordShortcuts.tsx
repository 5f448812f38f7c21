import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { recordKindSchema, type RecordKind } from "../../domain/records/classRecord"
import { theme } from "../../helpers/theme"
import { Card, IconBadge, Row, Text } from "../ui"
import { RECORD_KINDS } from "./recordKinds"

/** One tile for each type of record, which starts a record of that type. */
export function RecordShortcuts({ onCompose }: { onCompose: (kind: RecordKind) => void }): ReactNode {
	return (
		<Row gap="sm">
			{recordKindSchema.options.map((kind) => {
				const { label, icon, tone } = RECORD_KINDS[kind]
				return (
					<Card
						key={kind}
						accessibilityLabel={`New ${kind} record`}
						onPress={() => onCompose(kind)}
						style={styles.tile}
					>
						<IconBadge icon={icon} tone={tone} />
						<Text
							variant="label"
							numberOfLines={1}
							maxFontSizeMultiplier={theme.maxFontScale.badge}
						>{`+ ${label}`}</Text>
					</Card>
				)
			})}
		</Row>
	)
}

const styles = StyleSheet.create({
	tile: {
		flex: 1,
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: 0,
		paddingVertical: theme.spacing.md,
		borderRadius: theme.radius.md,
	},
})
