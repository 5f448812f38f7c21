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
