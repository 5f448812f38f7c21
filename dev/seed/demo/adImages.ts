import { BELL_PATH } from "../../../helpers/bellPath"

function drawAdImage(background: string, shapes: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="360" viewBox="0 0 100 100" stroke-linecap="round" stroke-linejoin="round"><rect width="100" height="100" fill="${background}"/>${shapes}</svg>`
}

export const AD_IMAGES = {
	book: drawAdImage(
		"#DBF6F1",
		'<path d="M48 33c-8-7-19-7-28-6v42c10-1 20 0 28 6zM52 33c8-7 19-7 28-6v42c-10-1-20 0-28 6z" fill="#0B7568"/><path d="M27 39q8 0 14 3M27 49q8 0 14 3M73 39q-8 0-14 3M73 49q-8 0-14 3" fill="none" stroke="#DBF6F1" stroke-width="2.5"/>',
	),
	gift: drawAdImage(
		"#FFF1D6",
		'<rect x="26" y="46" width="48" height="32" rx="4" fill="#0B7568"/><rect x="21" y="36" width="58" height="13" rx="4" fill="#4ECDC4"/><path d="M50 36v41M50 35c-18 0-18-16-9-14q7 2 9 14c18 0 18-16 9-14q-7 2-9 14" fill="none" stroke="#FF8A80" stroke-width="5"/>',
	),
	swim: drawAdImage(
		"#E0ECFF",
		'<circle cx="50" cy="46" r="20" fill="none" stroke="#fff" stroke-width="13"/><circle cx="50" cy="46" r="20" fill="none" stroke="#FF8A80" stroke-width="13" stroke-linecap="butt" stroke-dasharray="15.7"/><path d="M0 66q12.5-9 25 0t25 0 25 0 25 0v34H0z" fill="#6FA8F5"/><path d="M0 80q12.5 9 25 0t25 0 25 0 25 0v20H0z" fill="#1C5FC0"/>',
	),
	flask: drawAdImage(
		"#EDE7FF",
		'<path d="M43 24v21L26 72q-2 7 5 7h38q7 0 5-7L57 45V24z" fill="#fff"/><path d="M35 58 26 72q-2 7 5 7h38q7 0 5-7l-9-14z" fill="#FF6B9D"/><path d="M39 24h22M43 24v21L26 72q-2 7 5 7h38q7 0 5-7L57 45V24" fill="none" stroke="#6140C9" stroke-width="4"/><g fill="#fff"><circle cx="44" cy="69" r="3"/><circle cx="56" cy="66" r="2"/></g>',
	),
	apple: drawAdImage(
		"#FFE6E3",
		'<path d="M50 38c-14-9-28 0-26 17 2 16 13 28 26 22 13 6 24-6 26-22 2-17-12-26-26-17z" fill="#B9302B"/><path d="M51 33c0-10 6-15 15-15 0 9-6 15-15 15z" fill="#0B7568"/><path d="M33 52q0-7 6-8" fill="none" stroke="#FF8A80" stroke-width="4"/>',
	),
	tent: drawAdImage(
		"#1E2638",
		'<circle cx="76" cy="24" r="8" fill="#FFF1D6"/><rect y="74" width="100" height="26" fill="#0B7568"/><path d="M48 30 16 78h64z" fill="#FFB347"/><path d="M48 50 37 78h22z" fill="#8F5300"/>',
	),
	music: drawAdImage(
		"#FFF1D6",
		'<path d="M42 68V32l30-7v37M42 42l30-7" fill="none" stroke="#8F5300" stroke-width="5"/><g fill="#8F5300"><circle cx="35" cy="69" r="9.5"/><circle cx="65" cy="63" r="9.5"/></g>',
	),
	bell: drawAdImage(
		"#FFE9F1",
		`<path d="${BELL_PATH}" transform="translate(20 20) scale(.6)" fill="#C91F66"/>`,
	),
}
