const BRIGHT_COLORS = ["#FF6B9D", "#4ECDC4", "#FFB347", "#7C6FE8", "#FF8A80", "#5AA9F0", "#7BC96F"]
const SKIN_COLORS = ["#F7D2B2", "#8D5A3B", "#EDBB92", "#C68A5E", "#FBE0C8"]
const HAIR_COLORS = ["#2B2230", "#1F1A22", "#7A4A28", "#3A2A22", "#C98A3C"]

function pickColor(colors: string[], index: number): string {
	return colors[index % colors.length] ?? "#000000"
}

export function getBrightColor(index: number): string {
	return pickColor(BRIGHT_COLORS, index)
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
	return Array.from({ length: count }, (_, index) => drawShape(index)).join("")
}

export function drawRectangle(
	x: number,
	y: number,
	width: number,
	height: number,
	fill: string,
	radius = 0,
): string {
	return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
	return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`
}

export function drawPath(path: string, fill: string): string {
	return `<path d="${path}" fill="${fill}"/>`
}

export function drawStroke(path: string, color: string, width: number): string {
	return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`
}

/** A smiling child, about 130 units tall, standing at (`x`, `y`). `variant` selects the look and the pose. */
export function drawChild(x: number, y: number, variant: number): string {
	const skin = pickColor(SKIN_COLORS, variant)
	const hair = pickColor(HAIR_COLORS, variant)
	const backHair = [
		"",
		drawCircle(-21, -122, 11, hair) + drawCircle(21, -122, 11, hair),
		drawCircle(0, -109, 27, hair),
		drawRectangle(-27, -128, 54, 52, hair, 22),
	][variant % 4]
	const arms = [
		"M-15 -70L-28 -44M15 -70L37 -92",
		"M-15 -70L-37 -92M15 -70L37 -92",
		"M-15 -70L-27 -43M15 -70L27 -43",
	]
	const parts = [
		`<ellipse cy="2" rx="27" ry="5" opacity="0.12"/>`,
		drawStroke("M-9 -38V-7M9 -38V-7", "#3E4C7A", 13),
		drawStroke("M-15 -2h9M6 -2h9", "#FFFFFF", 8),
		backHair,
		drawStroke(arms[variant % arms.length] ?? "", skin, 9),
		drawRectangle(-20, -80, 40, 48, getBrightColor(variant), 13),
		drawCircle(0, -57, 6, "#FFFFFFAA"),
		drawCircle(0, -102, 23, skin),
		drawPath("M-24 -101a24 26 0 0 1 48 0q-8 -5 -13 -14q-14 12 -35 14z", hair),
		drawCircle(-8, -100, 2.3, "#2B2230") + drawCircle(8, -100, 2.3, "#2B2230"),
		drawCircle(-14, -93, 4, "#FF6B9D55") + drawCircle(14, -93, 4, "#FF6B9D55"),
		drawPath("M-6 -93a6 7 0 0 0 12 0z", "#A23B4B"),
	]
	return `<g transform="translate(${x} ${y})">${parts.join("")}</g>`
}
