/** "1 student", "1,200 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`
}

/** "Ben, Farah and Leo". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
	return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`
}

function normalizeSearchText(text: string): string {
	return text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase()
}

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function isSearchMatch(text: string, searchText: string): boolean {
	const normalizedText = normalizeSearchText(text)
	return normalizeSearchText(searchText)
		.split(/\s+/)
		.every((word) => normalizedText.includes(word))
}
