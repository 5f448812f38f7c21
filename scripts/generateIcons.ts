import { theme } from "../helpers/theme"
import { BELL_PATH } from "../helpers/bellPath"
import sharp from "sharp"

const { primary, surface, primaryHalo } = theme.colors

function drawBell(scale: number): string {
	return `<path d="${BELL_PATH}" fill="${surface}" transform="translate(50 50) rotate(-8) scale(${scale}) translate(-50 -50)"/>`
}

const ICONS = [
	{
		name: "icon",
		sizePx: 1024,
		shapes: `<rect width="100" height="100" fill="${primary}"/>${drawBell(0.68)}`,
	},
	{ name: "adaptive-icon", sizePx: 1024, shapes: drawBell(0.46) },
	{ name: "notification-icon", sizePx: 96, shapes: drawBell(1) },
	{
		name: "favicon",
		sizePx: 64,
		shapes: `<rect width="100" height="100" rx="28" fill="${primary}"/>${drawBell(0.75)}`,
	},
	{
		name: "splash",
		sizePx: 768,
		shapes: `<circle cx="50" cy="50" r="50" fill="${primaryHalo}"/><rect x="17" y="17" width="66" height="66" rx="22" fill="${primary}" transform="rotate(-8 50 50)"/>${drawBell(0.42)}`,
	},
]

// Redraws the images in assets/. Run it with "npx tsx scripts/generateIcons.ts" after changing the mark.
for (const { name, sizePx, shapes } of ICONS) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${shapes}</svg>`
	void sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`)
}
