import { isEqual, isPlainObject, mapValues } from "es-toolkit"
import { FieldPath, type DocumentData, type QueryDocumentSnapshot } from "firebase-admin/firestore"
import { writeDocuments, type DocumentWrite } from "../../dev/seed/builders/writeDocuments"
import { firestore } from "../../functions/src/admin"

const LONG_TEXT_LENGTH = 40
const LONG_FIELD_PATTERN = /^(name|title|school|\w+Name)$/
const LATIN_SUFFIX = "Alexandria Montgomery-Featherstonehaugh"
const KOREAN_SUFFIX = "서울대학교사범대학 부설초등학교 현장체험학습 참가 동의서 및 준비물 안내"
const ROSTER_COLLECTIONS = ["users", "classes", "memberships", "students", "parentLinks"]

async function getAllDocuments(): Promise<QueryDocumentSnapshot[]> {
	// A collection group without an ID matches every collection.
	return (await firestore.collectionGroup("").orderBy(FieldPath.documentId()).get()).docs
}

/** Keeps `text` as the prefix, so that the scenes' locators match and copies of one name stay equal. */
function lengthenText(text: string): string {
	const suffix = text.length % 2 === 0 ? LATIN_SUFFIX : KOREAN_SUFFIX
	return text.padEnd(LONG_TEXT_LENGTH, ` ${suffix}`).trim()
}

function lengthenField(value: unknown, fieldName: PropertyKey): unknown {
	if (Array.isArray(value)) return value.map((item) => lengthenField(item, fieldName))
	if (isPlainObject(value)) return mapValues(value, lengthenField)
	const isLengthened = typeof value === "string" && value !== "" && LONG_FIELD_PATTERN.test(String(fieldName))
	return isLengthened ? lengthenText(value) : value
}

/** Pads every name and title in the database to 40 characters, about half of them with Korean. */
export async function lengthenNames(): Promise<void> {
	const writes = (await getAllDocuments()).flatMap((snapshot): DocumentWrite[] => {
		const data: DocumentData = mapValues(snapshot.data(), lengthenField)
		return isEqual(data, snapshot.data()) ? [] : [[snapshot.ref, data]]
	})
	await writeDocuments(writes)
}

/** Deletes everything but the accounts, the classes and their rosters. */
export async function deleteContent(): Promise<void> {
	const batch = firestore.batch()
	for (const { ref } of await getAllDocuments()) {
		if (!ROSTER_COLLECTIONS.includes(ref.parent.id)) batch.delete(ref)
	}
	await batch.commit()
}
