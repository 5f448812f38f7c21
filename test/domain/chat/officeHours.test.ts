import {
	findNextOfficeStart,
	isWithinOfficeHours,
	officeHoursFormSchema,
} from "../../../domain/chat/officeHours"
import { formatOfficeHours, formatReturnTime } from "../../../helpers/formatOfficeHours"

const HOURS = {
	officeHoursStart: "08:30",
	officeHoursEnd: "17:00",
	officeDays: [1, 2, 3, 4, 5],
	timeZone: "Asia/Seoul",
}

// 2027-01-04 is a Monday.
it.each([
	["2027-01-04T08:29:59+09:00", false],
	["2027-01-04T08:30:00+09:00", true],
	["2027-01-04T16:59:59+09:00", true],
	["2027-01-04T17:00:00+09:00", false],
	["2027-01-09T08:45:00+09:00", false],
])("at %s, within office hours is %s", (instant, expected) => {
	expect(isWithinOfficeHours(HOURS, Date.parse(instant))).toBe(expected)
})

it("treats every time as office hours in a class without them", () => {
	const hours = { ...HOURS, officeHoursStart: null, officeHoursEnd: null }

	expect(isWithinOfficeHours(hours, Date.parse("2027-01-10T03:00:00+09:00"))).toBe(true)
})

it.each([
	["2027-01-04T06:00:00+09:00", [1, 2, 3, 4, 5], "Back today at 8:30 AM"],
	["2027-01-04T17:00:00+09:00", [1, 2, 3, 4, 5], "Back tomorrow at 8:30 AM"],
	["2027-01-08T18:00:00+09:00", [1, 2, 3, 4, 5], "Back Monday at 8:30 AM"],
	["2027-01-04T18:00:00+09:00", [1], "Back next Monday at 8:30 AM"],
])("at %s with office days %j, says %s", (instant, officeDays, expected) => {
	const nowMs = Date.parse(instant)

	expect(formatReturnTime(findNextOfficeStart({ ...HOURS, officeDays }, nowMs), HOURS.timeZone, nowMs)).toBe(
		expected,
	)
})

it("finds the next start across a daylight-saving change", () => {
	const hours = { ...HOURS, timeZone: "America/New_York" }

	expect(findNextOfficeStart(hours, Date.parse("2027-03-12T18:00:00-05:00"))).toBe(
		Date.parse("2027-03-15T08:30:00-04:00"),
	)
})

it.each([
	[[5, 1, 2, 3, 4], "Mon–Fri, 8:30 AM–5:00 PM"],
	[[0, 5, 6], "Fri–Sun, 8:30 AM–5:00 PM"],
	[[1, 3, 5], "Mon, Wed, Fri, 8:30 AM–5:00 PM"],
])("formats the office days %j", (officeDays, expected) => {
	expect(formatOfficeHours({ ...HOURS, officeDays })).toBe(expected)
})

it.each([
	[{ days: [] }, "Choose at least one day"],
	[{ end: "08:30" }, "Choose a time after the start"],
	[{ days: [], isEnabled: false }, undefined],
])("validates a form with %j", (overrides, expectedMessage) => {
	const form = { isEnabled: true, start: "08:30", end: "17:00", days: [1], ...overrides }

	expect(officeHoursFormSchema.safeParse(form).error?.issues[0].message).toBe(expectedMessage)
})
