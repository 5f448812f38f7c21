import { estimateReadingMinutes } from "../../../domain/education/article"
import { findNearestMonth, listLoadedMonths } from "../../../domain/education/articleMonths"

it.each([
	["", 1, 1],
	["word ", 200, 1],
	["word ", 201, 2],
	["독서 ", 600, 3],
	["読書", 600, 3],
])("estimates %j repeated %i times as %i minutes", (text, count, expectedMinutes) => {
	expect(estimateReadingMinutes(text.repeat(count))).toBe(expectedMinutes)
})

it.each([
	[["2030-03", "2030-03", "2030-02"], false, ["2030-03", "2030-02"]],
	[["2030-03", "2030-03", "2030-02"], true, ["2030-03"]],
	[["2030-03"], true, ["2030-03"]],
])("for a page of %j with hasMore %s lists %j", (months, hasMore, expectedMonths) => {
	const articles = months.map((month) => ({ month }))

	expect(listLoadedMonths(articles, hasMore)).toEqual(expectedMonths)
})

it.each([
	["2030-04", "2030-04"],
	["2030-03", "2030-02"],
	["2029-12", "2030-02"],
])("in %s opens on %s", (currentMonth, expectedMonth) => {
	expect(findNearestMonth(["2030-05", "2030-04", "2030-02"], currentMonth)).toBe(expectedMonth)
})
