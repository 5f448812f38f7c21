const MAX_NAME_COUNT = 4
/** The characters of all names that `formatNames` shows. It shows the first name whatever its length. */
const MAX_TOTAL_NAME_LENGTH = 60

/** "1 student", "1,200 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`
}

/** "Ben, Farah and Leo". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
	return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`
}

/** "Ben and Leo", or "Ben, Farah, Leo and 5 more". */
export function formatNames(names: string[]): string {
	const shownNames = names.slice(0, names.length > MAX_NAME_COUNT ? MAX_NAME_COUNT - 1 : MAX_NAME_COUNT)
	while (shownNames.length > 1 && shownNames.join("").length > MAX_TOTAL_NAME_LENGTH) shownNames.pop()
	const hiddenCount = names.length - shownNames.length
	return formatList(hiddenCount > 0 ? [...shownNames, `${hiddenCount} more`] : names)
}
