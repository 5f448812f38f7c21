// Hangul syllables, Han ideographs with their iteration mark, and kana.
const FAMILY_NAME_FIRST_PATTERN = /^[\uAC00-\uD7A3\u3400-\u9FFF\uF900-\uFAFF\u3005\u3040-\u30FF]+$/

/** Korean, Chinese and Japanese names put the family name first, with no space. */
export function joinNameParts(givenName: string, familyName: string): string {
	// Either part may already hold the full name.
	if (givenName.endsWith(` ${familyName}`)) return givenName
	if (familyName.startsWith(`${givenName} `)) return familyName
	const isFamilyNameFirst = FAMILY_NAME_FIRST_PATTERN.test(familyName + givenName)
	return isFamilyNameFirst ? familyName + givenName : `${givenName} ${familyName}`.trim()
}
