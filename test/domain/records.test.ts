import { buildNewRecordSchema } from "../../domain/records/classRecord"
import { findMentionedStudents } from "../../domain/observations/mentionedStudents"

describe("buildNewRecordSchema", () => {
	const schema = buildNewRecordSchema([{ id: "amara" }, { id: "ben" }])
	const record = {
		studentIds: ["ben"],
		kind: "note",
		text: "Tidied up.",
		date: "2027-01-05",
		attachment: null,
		shared: false,
	}

	it.each([
		[{ studentIds: [] }, "studentIds", "Choose a student"],
		[{ studentIds: ["archived"] }, "studentIds", "Choose a student"],
		[{ text: " " }, "text", "Write what happened"],
		[{ kind: "photo" }, "attachment", "Take or choose a photo"],
		[{ kind: "audio" }, "attachment", "Make a recording"],
	])("rejects a record with %j", (changes, fieldName, message) => {
		expect(schema.safeParse({ ...record, ...changes }).error.issues).toMatchObject([
			{ path: [fieldName], message },
		])
	})

	it("accepts 5,000 characters", () => {
		expect(schema.parse({ ...record, text: "가".repeat(5000) }).text).toHaveLength(5000)
	})

	it("rejects 5,001 characters", () => {
		expect(schema.safeParse({ ...record, text: "a".repeat(5001) }).error.issues).toMatchObject([
			{ path: ["text"], message: "Use 5,000 characters or fewer" },
		])
	})

	it("drops a student who is no longer on the roster", () => {
		expect(schema.parse({ ...record, studentIds: ["ben", "archived"] }).studentIds).toEqual(["ben"])
	})
})

describe("findMentionedStudents", () => {
	const GROUP_IDS = ["ben", "mia"]

	it.each([
		["Ben", "Ben's bridge held."],
		["Ben Hale", "Built with Ben."],
		["HALE, BEN", "Built with Ben."],
		["ben", "Well done, BEN!"],
		["DeShawn", "DeShawn measured it."],
		["Zoë", "Zoë measured it.".normalize("NFD")],
		["김민준", "민준이가 다리를 만들었어요."],
		["Иван", "Иван построил мост."],
	])("finds %s in %j", (name, text) => {
		expect(findMentionedStudents(text, [{ name }, { name: "Amara" }], GROUP_IDS)).toEqual([{ name }])
	})

	it.each([
		["Ben", "Bending the paper helped."],
		["Will", "We will try again."],
		["Ben A.", "A strong bridge."],
		["Leo (", "A strong bridge."],
	])("does not find %s in %j", (name, text) => {
		expect(findMentionedStudents(text, [{ name }], GROUP_IDS)).toEqual([])
	})

	it.each([
		["Ben Hale read aloud.", ["ben"], []],
		["Ben read with Mia.", ["ben"], ["mia"]],
		["Ben read aloud.", GROUP_IDS, ["ben"]],
	])("in %j for the families of %j finds %j", (text, studentIds, expectedIds) => {
		const students = [
			{ id: "ben", name: "Ben Hale" },
			{ id: "mia", name: "Mia Hale" },
		]

		expect(findMentionedStudents(text, students, studentIds).map(({ id }) => id)).toEqual(expectedIds)
	})
})
