import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { theme, type Tone } from "../../helpers/theme"
import { Button, type ButtonProps } from "./Button"
import { IconBadge } from "./IconBadge"
import { PageScroll } from "./PageScroll"
import { Column } from "./Stack"
import { Text } from "./Text"

interface EmptyStateProps {
	icon: IconName
	tone?: Tone
	title: string
	message: string
	action?: ButtonProps
}

export function EmptyState({ icon, tone = "primary", title, message, action }: EmptyStateProps): ReactNode {
	return (
		<Column gap="lg" align="center" style={styles.container}>
			<IconBadge icon={icon} tone={tone} size={80} />
			<Column gap="xs">
				<Text role="heading" variant="heading" isCentered>
					{title}
				</Text>
				<Text color="secondaryText" isCentered>
					{message}
				</Text>
			</Column>
			{action && <Button {...action} />}
		</Column>
	)
}

/** An EmptyState as a screen's whole body. It scrolls, since large text can exceed a small screen. */
export function EmptyPage(props: EmptyStateProps): ReactNode {
	return (
		<PageScroll>
			<EmptyState {...props} />
		</PageScroll>
	)
}

const styles = StyleSheet.create({
	container: { alignSelf: "center", maxWidth: 380, paddingHorizontal: theme.spacing.lg, paddingVertical: 56 },
})
