import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type ColorName } from "../../helpers/theme"

interface EmblemProps {
	size: number
	tileColor: ColorName
	haloColor: ColorName
	children: ReactNode
}

/** A glyph on a tilted tile, in a circle of diameter `size`. */
export function Emblem({ size, tileColor, haloColor, children }: EmblemProps): ReactNode {
	const tileSize = size * 0.68
	const halo = { width: size, height: size, borderRadius: size / 2, backgroundColor: theme.colors[haloColor] }
	const tile = {
		width: tileSize,
		height: tileSize,
		borderRadius: tileSize / 3,
		backgroundColor: theme.colors[tileColor],
	}
	return (
		<View style={[styles.centered, halo]}>
			<View style={[styles.centered, styles.tilted, tile]}>{children}</View>
		</View>
	)
}

const styles = StyleSheet.create({
	centered: { alignItems: "center", justifyContent: "center" },
	tilted: { transform: [{ rotate: "-8deg" }] },
})
