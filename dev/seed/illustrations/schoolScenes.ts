import {
	drawChild,
	drawCircle,
	drawPath,
	drawRectangle,
	drawStroke,
	getBrightColor,
	repeatShape,
} from "./shapes"

const WIDTH = 400
const HEIGHT = 300

function drawBackdrop(upperColor: string, floorColor: string): string {
	return drawRectangle(0, 0, WIDTH, HEIGHT, upperColor) + drawRectangle(0, 205, WIDTH, 95, floorColor)
}

function drawBunting(variant: number): string {
	return repeatShape(13, (index) =>
		drawPath(`M${index * 32 - 6} 10h28l-14 22z`, getBrightColor(index + variant)),
	)
}

function drawOutdoors(variant: number): string {
	return [
		drawBackdrop(variant % 2 ? "#BFE6FF" : "#D6F0FF", "#9BD67F"),
		drawCircle(90 + ((variant * 70) % 220), 66, 22, "#FFD95E"),
		drawStroke("M40 92h54M58 80h22M270 100h64M290 87h26", "#FFFFFF", 20),
		drawPath("M0 206V170q90 -55 200 0q100 -60 200 -10v46z", "#B5E39A"),
		repeatShape(
			2,
			(index) =>
				drawRectangle(42 + index * 305, 150, 10, 62, "#A87850", 3) +
				drawCircle(47 + index * 305, 135, 33, "#5DB86B"),
		),
	].join("")
}

const SCENE_LAYERS = {
	classroom: (variant: number) => [
		drawBackdrop("#FFF1DA", "#E8BE8F"),
		drawBunting(variant),
		drawRectangle(74, 46, 252, 116, "#C99562", 8),
		drawRectangle(81, 53, 238, 102, "#3F7D6B", 4),
		repeatShape(
			3,
			(index) =>
				drawCircle(130 + index * 70, 94, 24, "#FFFFFFDD") +
				drawPath(
					`M${130 + index * 70} 94v-24a24 24 0 0 1 ${index === 1 ? "0 48" : "24 24"}z`,
					getBrightColor(index + variant),
				),
		),
		drawCircle(38, 170, 21, "#5DB86B") + drawRectangle(24, 186, 28, 28, "#FF8A80", 5),
		`<ellipse cx="200" cy="268" rx="170" ry="24" fill="#BFE3F5"/>`,
	],
	art: (variant: number) => [
		drawBackdrop(variant % 2 ? "#FFE6EF" : "#E4F6F2", "#F0D0A8"),
		repeatShape(3, (index) => {
			const x = 52 + index * 104
			return [
				drawStroke(`M${x + 14} 220l30 -180l30 180`, "#B9855A", 5),
				drawRectangle(x, 52, 88, 76, "#FFFFFF", 4),
				drawCircle(x + 66, 73, 9, "#FFD95E"),
				drawPath(`M${x + 6} 122l26 -48l20 30l10 -12l20 30z`, getBrightColor(index * 2 + variant)),
			].join("")
		}),
		repeatShape(9, (index) =>
			drawCircle(20 + index * 46, 232 + ((index * 23) % 56), 5, getBrightColor(index)),
		),
	],
	library: (variant: number) => [
		drawBackdrop("#EFE9FF", "#D9B58C"),
		drawRectangle(46, 30, 308, 182, "#A87850", 8),
		repeatShape(3, (row) => drawRectangle(54, 38 + row * 57, 292, 50, "#F6E3C8", 3)),
		repeatShape(54, (index) => {
			const height = 30 + ((index * 5) % 16)
			return drawRectangle(
				57 + (index % 18) * 16,
				88 + Math.floor(index / 18) * 57 - height,
				14,
				height,
				getBrightColor(index * 3 + variant),
				2,
			)
		}),
		`<ellipse cx="200" cy="268" rx="170" ry="24" fill="#FFE08F"/>`,
	],
	museum: (variant: number) => [
		drawBackdrop(variant % 2 ? "#2C3470" : "#3D2F78", "#8E93D6"),
		repeatShape(46, (index) =>
			drawCircle(
				(index * 97 + variant * 31) % WIDTH,
				(index * index * 7) % 195,
				1 + (index % 3) * 0.4,
				"#FFFFFFCC",
			),
		),
		drawCircle(120, 78, 36, getBrightColor(variant + 2)),
		drawStroke("M82 80q-46 26 42 10q78 -28 30 -28", "#FFF1D6", 5),
		drawCircle(218, 52 + (variant % 3) * 18, 15, getBrightColor(variant + 1)),
		drawPath("M286 122l14 34l14 -34z", "#FFB347") + drawPath("M268 132l32 -62l32 62l-32 -14z", "#FF6B9D"),
		drawPath("M284 124q-14 -62 16 -94q30 32 16 94z", "#FFFFFF") + drawCircle(300, 74, 9, "#5AA9F0"),
	],
	field: (variant: number) => [
		drawOutdoors(variant),
		drawBunting(variant),
		drawRectangle(0, 226, WIDTH, 74, "#E9906F"),
		drawStroke("M0 232h400M0 260h400M0 290h400", "#FFFFFFCC", 2.5),
	],
	garden: (variant: number) => [
		drawOutdoors(variant),
		repeatShape(20, (index) => drawRectangle(index * 21, 166, 14, 50, "#FFFFFF", 6)),
		drawRectangle(10, 214, 380, 24, "#94663F", 10),
		repeatShape(10, (index) => {
			const x = 30 + index * 38
			const y = 178 + ((index * 11) % 22)
			const petals = repeatShape(5, (petal) =>
				drawCircle(
					x + 8 * Math.cos(petal * 1.257),
					y + 8 * Math.sin(petal * 1.257),
					6,
					getBrightColor(index + variant),
				),
			)
			return drawStroke(`M${x} 222V${y}`, "#4C9F58", 3) + petals + drawCircle(x, y, 4.5, "#FFE58A")
		}),
	],
}

export type SceneName = keyof typeof SCENE_LAYERS

/** An SVG illustration of children at school. Each `variant` has other children, colors and framing. */
export function drawSchoolScene(name: SceneName, variant: number): string {
	const childCount = [3, 2, 4, 1, 3][variant % 5] ?? 3
	const children = repeatShape(childCount, (index) =>
		drawChild(
			WIDTH / 2 + (index - (childCount - 1) / 2) * 76,
			272 + (index % 2) * 6,
			variant * 3 + index + name.length,
		),
	)
	const mirror = variant % 3 === 1 ? `translate(${WIDTH}) scale(-1 1)` : "scale(1)"
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"><g transform="${mirror}">${SCENE_LAYERS[name](variant).join("")}${children}</g></svg>`
}
