import { findUnconfirmedFirstLinks } from "../../../domain/roster/linkChanges"

const FIRST_LINK = {
	id: "first",
	studentId: "minjun",
	relation: "mother",
	status: "unconfirmed",
	createdAt: 1,
}
const SECOND_LINK = { ...FIRST_LINK, id: "second", relation: "father", createdAt: 2 }

it.each([
	["each student's only link", [FIRST_LINK, { ...SECOND_LINK, studentId: "ben" }], ["first", "second"]],
	["the earlier of two parents", [SECOND_LINK, FIRST_LINK], ["first"]],
	["nothing after a confirmed parent", [{ ...FIRST_LINK, status: "confirmed" }, SECOND_LINK], []],
	["nothing when two accounts claim one relation", [FIRST_LINK, { ...SECOND_LINK, relation: "mother" }], []],
])("offers %s for confirmation at once", (_kind, links, expectedIds) => {
	expect(findUnconfirmedFirstLinks(links).map((link) => link.id)).toEqual(expectedIds)
})
