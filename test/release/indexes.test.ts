import { differenceWith, isEqual } from "es-toolkit"
import { fieldOverrides, indexes } from "../../firestore.indexes.json"
import { listRequiredIndexes } from "./support/requiredIndexes"

// The emulator enforces no indexes, so a missing one would first show in production.
const { compositeIndexes, groupFieldIndexes } = listRequiredIndexes()

it("declares a composite index for every compound query", () => {
	expect(differenceWith(compositeIndexes, indexes, isEqual)).toEqual([])
})

it("declares no composite index that no query uses", () => {
	expect(differenceWith(indexes, compositeIndexes, isEqual)).toEqual([])
})

it("declares a field override for every single-field collection group query", () => {
	const declaredIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
		indexes.map(({ queryScope, ...mode }) => ({
			collectionGroup,
			queryScope,
			fields: [{ fieldPath, ...mode }],
		})),
	)

	expect(differenceWith(groupFieldIndexes, declaredIndexes, isEqual)).toEqual([])
})
