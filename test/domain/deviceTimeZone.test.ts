import { runInThisContext } from "node:vm"
import { DEFAULT_SLOT_PLAN, generateSlots } from "../../domain/correspondence/slots"
import { addDays, countDaysBetween, getWeekStart, toInstant, toLocalDateTime } from "../../domain/time"
import { formatDateTime, formatDayHeading, getDeviceTimeZone } from "../../helpers/formatDate"

const CLASS_TIME_ZONE = "America/New_York"

// Jest gives each test a copy of process.env, and only the real one sets the time zone.
const { env: realEnvironment } = runInThisContext("process")
const initialTimeZone = getDeviceTimeZone()

afterAll(() => {
	realEnvironment.TZ = initialTimeZone
})

// In 2027, clocks change on March 14 in the United States and on March 28 in London.
describe.each(["Asia/Seoul", "Europe/London", "America/Los_Angeles", "Pacific/Kiritimati"])(
	"a device in %s",
	(deviceTimeZone) => {
		beforeAll(() => {
			realEnvironment.TZ = deviceTimeZone
		})

		it("reports its own time zone", () => {
			expect(getDeviceTimeZone()).toBe(deviceTimeZone)
		})

		it("shows a deadline after the class's clock change in the class's time", () => {
			const [dueAt, nowMs] = ["2027-03-15T03:59Z", "2027-03-14T04:30Z"].map(Date.parse)

			expect(formatDateTime(dueAt, CLASS_TIME_ZONE, nowMs)).toBe("Tomorrow, 11:59 PM")
		})

		it("keeps a class time that London's clock skips", () => {
			const instantMs = toInstant("2027-03-28T01:30", CLASS_TIME_ZONE)

			expect(toLocalDateTime(instantMs, CLASS_TIME_ZONE)).toBe("2027-03-28T01:30")
		})

		it("generates slots at the class's hours on both sides of the change", () => {
			const plan = { ...DEFAULT_SLOT_PLAN, dates: ["2027-03-12", "2027-03-15"], durationMin: 120 }

			expect(generateSlots(plan, CLASS_TIME_ZONE).map((slot) => slot.startAt)).toEqual(
				["2027-03-12T20:00Z", "2027-03-15T19:00Z"].map(Date.parse),
			)
		})

		it.each([
			["addDays", () => addDays("2027-03-13", 16), "2027-03-29"],
			["countDaysBetween", () => countDaysBetween("2027-03-13", "2027-03-29"), 16],
			["getWeekStart", () => getWeekStart("2027-03-14"), "2027-03-08"],
			["formatDayHeading", () => formatDayHeading("2027-03-15", "2027-03-01"), "Monday, Mar 15"],
		])("gets the same calendar result from %s", (_name, computeResult, expected) => {
			expect(computeResult()).toBe(expected)
		})
	},
)
