import { range } from "es-toolkit"

/** `shapes` is drawn around the origin, within 40 units, so that a square crop keeps the subject. */
function drawCover(background: string, accent: string, shapes: string): string {
	const decorations = `<g fill="#fff" opacity=".55"><circle cx="-88" cy="38" r="30"/><circle cx="90" cy="-36" r="26"/></g>
		<g fill="${accent}" opacity=".45"><circle cx="-66" cy="-22" r="3"/><circle cx="-80" cy="-6" r="1.6"/><circle cx="64" cy="20" r="2.4"/><circle cx="80" cy="8" r="1.5"/></g>`
	return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600" viewBox="-100 -50 200 100" stroke-linecap="round" stroke-linejoin="round">
		<rect x="-100" y="-50" width="200" height="100" fill="${background}"/>${decorations}${shapes}</svg>`
}

function drawFractionStrip(partCount: number, top: number, color: string): string {
	const width = 76 / partCount
	return range(partCount)
		.map(
			(index) =>
				`<rect x="${index * width - 37}" y="${top}" width="${width - 2}" height="12" rx="3" fill="${color}"/>`,
		)
		.join("")
}

const SNOWFLAKE = range(6)
	.map(
		(index) =>
			`<path d="M0 0v-30M0-17l-8-7M0-17l8-7" transform="rotate(${index * 60})" fill="none" stroke="#1C5FC0" stroke-width="4.5"/>`,
	)
	.join("")

export const ARTICLE_COVERS = {
	snowflake: drawCover(
		"#D6E6FF",
		"#1C5FC0",
		`${SNOWFLAKE}<circle r="6" fill="#fff" stroke="#1C5FC0" stroke-width="4"/>`,
	),
	books: drawCover(
		"#FFF1D6",
		"#8F5300",
		`<rect x="-32" y="-18" width="13" height="46" rx="3" fill="#0B7568"/><rect x="-17" y="-29" width="15" height="57" rx="3" fill="#C91F66"/>
		<rect y="-21" width="12" height="49" rx="3" fill="#FFB347"/><rect x="18" y="-17" width="12" height="49" rx="3" fill="#6140C9" transform="rotate(-10)"/>
		<path d="M-13-19h7M-13 18h7M-28-9h5M4-12h4" stroke="#fff" stroke-width="2.5"/><path d="M-38 31h76" stroke="#8F5300" stroke-width="4"/>`,
	),
	fractions: drawCover(
		"#EDE7FF",
		"#6140C9",
		["#6140C9", "#FF6B9D", "#FFB347", "#4ECDC4"]
			.map((color, index) => drawFractionStrip(index + 1, index * 15 - 28, color))
			.join(""),
	),
	speech: drawCover(
		"#DBF6F1",
		"#0B7568",
		`<path d="M-26-29h32q9 0 9 9v15q0 9-9 9h-22l-12 10 2-10q-9 0-9-9v-15q0-9 9-9z" fill="#0B7568"/>
		<path d="M3-4h24q9 0 9 9v10q0 9-9 9l2 9-11-9H3q-9 0-9-9V5q0-9 9-9z" fill="#FFB347"/><path d="M7 10l6 6 11-12" fill="none" stroke="#fff" stroke-width="4"/>
		<g fill="#fff"><circle cx="-21" cy="-13" r="3"/><circle cx="-10" cy="-13" r="3"/><circle cx="1" cy="-13" r="3"/></g>`,
	),
	envelope: drawCover(
		"#FFE9F1",
		"#C91F66",
		`<rect x="-35" y="-24" width="70" height="48" rx="7" fill="#fff"/><path d="M-31-19 0 4l31-23" fill="none" stroke="#FF6B9D" stroke-width="3"/>
		<path d="M0 15c-20-12-9-26 0-16 9-10 20 4 0 16z" fill="#C91F66"/>`,
	),
	dice: drawCover(
		"#DBF6F1",
		"#0B7568",
		`<g transform="translate(-16 -7) rotate(-14)"><rect x="-18" y="-18" width="36" height="36" rx="8" fill="#0B7568"/><path d="M-9-9h.01M0 0h.01M9 9h.01" stroke="#fff" stroke-width="7"/></g>
		<g transform="translate(18 11) rotate(12)"><rect x="-16" y="-16" width="32" height="32" rx="7" fill="#FF6B9D"/><path d="M-7-7h.01M7-7h.01M-7 7h.01M7 7h.01" stroke="#fff" stroke-width="6.5"/></g>`,
	),
	moon: drawCover(
		"#EDE7FF",
		"#6140C9",
		`<path d="M-2-29A29 29 0 1 0 26 9 24 24 0 0 1-2-29z" fill="#6140C9"/><path d="M20-26l3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill="#FFB347"/>`,
	),
	leaf: drawCover(
		"#FFF1D6",
		"#8F5300",
		`<path d="M-22 22C-34-12-6-31 30-29 33 6 12 33-22 22z" fill="#0B7568"/><path d="M-30 30 16-15M-10 10l-1-19M-10 10l19 1M3-2V-16M3-2h14" fill="none" stroke="#4ECDC4" stroke-width="3"/>`,
	),
	checklist: drawCover(
		"#D6E6FF",
		"#1C5FC0",
		`<rect x="-26" y="-30" width="52" height="63" rx="7" fill="#fff"/><rect x="-11" y="-35" width="22" height="10" rx="4" fill="#1C5FC0"/>
		<path d="M-17-12l4 4 6-8M-17 4l4 4 6-8M-17 20l4 4 6-8" fill="none" stroke="#0B7568" stroke-width="3"/><path d="M0-11h17M0 5h17M0 21h11" stroke="#C5CEDF" stroke-width="4"/>`,
	),
	steps: drawCover(
		"#FFE9F1",
		"#C91F66",
		`<rect x="-35" y="14" width="22" height="17" rx="4" fill="#FFB347"/><rect x="-11" y="2" width="22" height="29" rx="4" fill="#FF6B9D"/>
		<rect x="13" y="-10" width="22" height="41" rx="4" fill="#C91F66"/><path d="M22-12v-21l13 6-13 6" fill="#6140C9" stroke="#6140C9" stroke-width="3"/>`,
	),
}
