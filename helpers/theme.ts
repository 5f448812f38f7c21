const colors = {
	background: "#EEF3FF",
	surface: "#FFFFFF",
	inset: "#F8F9FE",
	track: "#E0E6F7",
	text: "#1E2638",
	secondaryText: "#56637A",
	inverseText: "#FFFFFF",
	divider: "#E2E8F0",
	chipBorder: "#C5CEDF",
	inputBorder: "#8793A8",
	scrim: "rgba(30, 38, 56, 0.5)",
	viewerBackground: "#000000",
	transparent: "transparent",
	primary: "#C91F66",
	primaryTint: "#FFE9F1",
	primaryHalo: "#FFD6E6",
	success: "#0B7568",
	successTint: "#DBF6F1",
	warning: "#8F5300",
	warningTint: "#FFF1D6",
	danger: "#B9302B",
	dangerTint: "#FFE6E3",
	violet: "#6140C9",
	violetTint: "#EDE7FF",
	blue: "#1C5FC0",
	blueTint: "#E0ECFF",
	neutral: "#56637A",
	neutralTint: "#EBEFF6",
	// Set by the sign-in providers' brand rules.
	appleButton: "#000000",
	kakaoButton: "#FEE500",
	// For decoration and charts only: these four are below 4.5:1 on white.
	chartPink: "#FF6B9D",
	chartMint: "#4ECDC4",
	chartOrange: "#FFB347",
	chartCoral: "#FF8A80",
} as const

const fonts = { regular: "Nunito_400Regular", bold: "Nunito_700Bold" } as const

export const theme = {
	colors,
	fonts,
	spacing: { xs: 4, sm: 8, md: 12, lg: 16, card: 20, xl: 24, xxl: 32 },
	radius: { sm: 12, md: 18, lg: 24, pill: 999 },
	// Line heights are explicit because Hangul falls back to a system font with other metrics.
	typography: {
		wordmark: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 52 },
		display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
		title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
		heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
		strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
		body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
		label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
		detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
		tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
		caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
	},
	shadows: { card: "0 2px 10px rgba(30, 38, 56, 0.06)", overlay: "0 4px 24px rgba(30, 38, 56, 0.18)" },
	opacity: { pressed: 0.65, disabled: 0.45 },
	maxFontScale: {
		content: 2,
		/** Text that does not scroll. */
		header: 1.4,
		/** Text in a narrow column or tile. */
		compact: 1.4,
		/** Text in a shape of a fixed size. */
		badge: 1.2,
		tabBar: 1.1,
	},
	touchTargetSize: 44,
	maxColumnWidth: 680,
} as const

export type ColorName = keyof typeof colors
export type TextVariant = keyof typeof theme.typography
export type SpacingName = keyof typeof theme.spacing

/** A color that has a tint, with a contrast of at least 4.5:1 between the two. */
export type Tone = "primary" | "success" | "warning" | "danger" | "violet" | "blue" | "neutral"

export function getTintColor(tone: Tone): string {
	return colors[`${tone}Tint`]
}

const IDENTITY_TONES: Tone[] = ["primary", "blue", "success", "warning", "violet"]

/** A stable tone for a person or class. */
export function getToneForId(id: string): Tone {
	const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0)
	return IDENTITY_TONES[checksum % IDENTITY_TONES.length] ?? "primary"
}
