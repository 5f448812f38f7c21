import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Circle } from "react-native-progress"
import { getDueStatus } from "../../../helpers/correspondence/formatCorrespondence"
import { theme } from "../../../helpers/theme"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { Card, Column, Row, Tag, Text } from "../../ui"
import type { ResultsProps } from "./resultsProps"

export function ProgressCard({ form, results }: ResultsProps): ReactNode {
	const dueStatus = getDueStatus(form, useCurrentClass().timeZone, useNow())
	const submittedCount = results.filter(({ response }) => response).length
	const paperCount = results.filter(({ response }) => response?.kind === "paper").length
	return (
		<Card>
			<Row gap="card">
				<View accessible role="img" aria-label={`${submittedCount} of ${results.length} submitted`}>
					<Circle
						size={92}
						thickness={10}
						progress={submittedCount / results.length || 0}
						animated={false}
						borderWidth={0}
						color={theme.colors.primary}
						unfilledColor={theme.colors.divider}
					/>
					<Column align="center" justify="center" style={StyleSheet.absoluteFill}>
						<Text variant="heading" allowFontScaling={false}>{`${submittedCount}/${results.length}`}</Text>
					</Column>
				</View>
				<Column gap="sm" align="flex-start" isFlexible>
					<Column style={styles.counts}>
						<Text variant="heading">Submitted</Text>
						<Text variant="detail" color="secondaryText">
							{submittedCount - paperCount} {form.signatureRequired ? "signed " : ""}in the app
							{paperCount > 0 && `\n${paperCount} on paper`}
						</Text>
					</Column>
					<Tag icon="time-outline" {...dueStatus} />
				</Column>
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({ counts: { alignSelf: "stretch" } })
