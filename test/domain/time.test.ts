import fc from "fast-check"
import { getWeekStart, MINUTE_MS, toCalendarDate, toInstant, toLocalDateTime } from "../../domain/time"

it.each([
	["2027-01-19T15:45", "Asia/Seoul", "2027-01-19T06:45:00.000Z"],
	["2027-01-19", "Asia/Kolkata", "2027-01-18T18:30:00.000Z"],
	["2027-03-14T09:00", "America/New_York", "2027-03-14T13:00:00.000Z"],
])("converts %s in %s to %s", (localDateTime, timeZone, expected) => {
	expect(new Date(toInstant(localDateTime, timeZone)).toISOString()).toBe(expected)
})

it("moves a time that daylight saving skips forward", () => {
	expect(toLocalDateTime(toInstant("2027-03-14T02:30", "America/New_York"), "America/New_York")).toBe(
		"2027-03-14T03:30",
	)
})

it("resolves a time that daylight saving repeats to its first occurrence", () => {
	expect(toInstant("2027-11-07T01:30", "America/New_York")).toBe(Date.parse("2027-11-07T05:30Z"))
})

it("keeps the wall-clock time through a round trip in any zone", () => {
	const minutes = fc.integer({ min: Date.UTC(2026, 0) / MINUTE_MS, max: Date.UTC(2029, 0) / MINUTE_MS })
	const timeZones = fc.constantFrom("Asia/Seoul", "Europe/London", "America/Santiago", "Australia/Lord_Howe")
	const property = fc.property(minutes, timeZones, (minute, timeZone) => {
		const localDateTime = toLocalDateTime(minute * MINUTE_MS, timeZone)
		expect(toLocalDateTime(toInstant(localDateTime, timeZone), timeZone)).toBe(localDateTime)
	})
	fc.assert(property, { seed: 1, numRuns: 500 })
})

it("takes the calendar date from the given zone", () => {
	expect(toCalendarDate(Date.parse("2027-01-07T15:00Z"), "Asia/Seoul")).toBe("2027-01-08")
})

it.each(["2027-01-04", "2027-01-07", "2027-01-10"])("starts the week of %s on Monday, January 4", (date) => {
	expect(getWeekStart(date)).toBe("2027-01-04")
})
