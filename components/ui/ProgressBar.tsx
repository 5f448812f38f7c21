import { clamp } from "es-toolkit/math/clamp"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Bar } from "react-native-progress"
import { theme, type Tone } from "../../helpers/theme"

interface ProgressBarProps {
	/** From 0 to 1. NaN, from a total of 0, is drawn as empty. */
	fraction: number
	label: string
	tone?: Tone
}

export function ProgressBar({ fraction, label, tone = "primary" }: ProgressBarProps): ReactNode {
	const progress = clamp(fraction || 0, 0, 1)
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(progress * 100)}
		>
			<Bar
				progress={progress}
				animated={false}
				width={null}
				height={8}
				borderWidth={0}
				color={theme.colors[tone]}
				unfilledColor={theme.colors.divider}
			/>
		</View>
	)
}
