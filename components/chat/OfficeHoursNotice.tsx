import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { findNextOfficeStart, isWithinOfficeHours } from "../../domain/chat/officeHours"
import { formatReturnTime } from "../../helpers/formatOfficeHours"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { Banner } from "../ui"

/** Renders nothing during office hours. */
export function OfficeHoursNotice(): ReactNode {
	const { schoolClass, timeZone } = useCurrentClass()
	const nowMs = useNow()
	if (isWithinOfficeHours(schoolClass, nowMs)) return null
	const startMs = findNextOfficeStart(schoolClass, nowMs)
	return (
		<View style={styles.container}>
			<Banner
				icon="moon"
				title="Teacher is outside office hours"
				message={startMs === null ? undefined : formatReturnTime(startMs, timeZone, nowMs)}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	container: {
		paddingHorizontal: theme.spacing.lg,
		paddingTop: theme.spacing.xs,
		paddingBottom: theme.spacing.md,
	},
})
