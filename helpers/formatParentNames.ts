import type { ParentLink } from "../domain/roster/parentLink"

/** "Sora Kim, mother". */
export function formatParentName({
	parentName,
	relation,
}: Pick<ParentLink, "parentName" | "relation">): string {
	return relation === "other" ? parentName : `${parentName}, ${relation}`
}

/** The parents of one student, or "No parent linked". */
export function formatParentNames(links: ParentLink[]): string {
	return links.map(formatParentName).join(" · ") || "No parent linked"
}
