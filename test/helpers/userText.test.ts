import Papa from "papaparse"
import { buildCsv } from "../../helpers/csv"
import { formatNames } from "../../helpers/formatText"
import { html } from "../../helpers/html"
import { isSearchMatch } from "../../helpers/isSearchMatch"

describe("buildCsv", () => {
	it("starts with a byte-order mark", () => {
		expect(buildCsv([["민준", 3]])).toBe("\uFEFF민준,3")
	})

	it.each(["=1+1", "+82", "-x", "@SUM(A1)", "=A1\nsecond line"])("keeps the cell %j as text", (cell) => {
		expect(Papa.parse(buildCsv([[cell, ""]])).data[0][0]).toBe(`'${cell}`)
	})

	it("leaves a negative number numeric", () => {
		expect(buildCsv([[-1]])).toBe("\uFEFF-1")
	})
})

describe("html", () => {
	it("escapes interpolated text", () => {
		expect(html`<p>${'<b class="x">&'}</p>`.markup).toBe("<p>&lt;b class=&quot;x&quot;&gt;&amp;</p>")
	})

	it("inserts nested templates without escaping them again", () => {
		expect(html`<ul>${["a&b", 0].map((item) => html`<li>${item}</li>`)}</ul>`.markup).toBe(
			"<ul><li>a&amp;b</li><li>0</li></ul>",
		)
	})
})

it.each([
	["Zoë reads aloud", "aloud ZOE", true],
	["김민준", "민준", true],
	["Ben", ".*", false],
])("searching %j for %j gives %s", (text, searchText, expected) => {
	expect(isSearchMatch(text, searchText)).toBe(expected)
})

describe("formatNames", () => {
	it("lists four short names", () => {
		expect(formatNames(["Ben", "Leo", "Uma", "Zoe"])).toBe("Ben, Leo, Uma and Zoe")
	})

	it("counts the names after the third of five", () => {
		expect(formatNames(["Ben", "Leo", "Uma", "Zoe", "Hana"])).toBe("Ben, Leo, Uma and 2 more")
	})

	it("counts the names that exceed the total length", () => {
		const names = ["Alexandria Montgomery-Featherstonehaugh", "Maximilian Oppenheimer-Castellanos", "Ben"]

		expect(formatNames(names)).toBe("Alexandria Montgomery-Featherstonehaugh and 2 more")
	})
})
