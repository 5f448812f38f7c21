import { Children, Fragment, isValidElement, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { Card } from "./Card"
import { Divider } from "./Divider"

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
	return (
		<Card style={styles.card}>
			{Children.toArray(children)
				.filter(isValidElement)
				.map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <Divider />}
						{row}
					</Fragment>
				))}
		</Card>
	)
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: theme.spacing.xs } })
