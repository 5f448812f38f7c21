/** The rules language has no imports, so the files in rules/ are joined into the one that Firebase reads. */
export function joinRuleSections(sections: string[]): string {
	const body = sections.join("\n").replace(/^(?=.)/gm, "\t\t")
	return `rules_version = '2';\n\nservice cloud.firestore {\n\tmatch /databases/{database}/documents {\n${body}\t}\n}\n`
}
