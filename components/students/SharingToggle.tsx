import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Touchable } from "../ui"
import { SharingTag } from "./SharingTag"

interface SharingToggleProps {
	/** Names the item for screen readers: "Share <name>". */
	name: string
	shared: boolean
	isPending: boolean
	onChange: (shared: boolean) => void
}

/** A SharingTag that shares or unshares its item when pressed. */
export function SharingToggle({ name, shared, isPending, onChange }: SharingToggleProps): ReactNode {
	const { canEdit } = useCurrentClass()
	if (!canEdit) return <SharingTag shared={shared} />
	return (
		<Touchable
			role="switch"
			aria-label={`Share ${name}`}
			aria-checked={shared}
			aria-busy={isPending}
			disabled={isPending}
			onPress={() => onChange(!shared)}
			style={styles.toggle}
		>
			{isPending ? (
				<ActivityIndicator aria-hidden color={theme.colors.primary} />
			) : (
				<SharingTag shared={shared} />
			)}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	toggle: { minWidth: 76, minHeight: theme.touchTargetSize, justifyContent: "center" },
})
