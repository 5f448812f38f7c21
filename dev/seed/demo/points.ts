import { hash } from "node:crypto"
import { range } from "es-toolkit"
import { resolvePresets } from "../../../domain/points/pointPreset"
import type { StudentGroup } from "../../../domain/points/studentGroup"
import { toCalendarDate } from "../../../domain/time"
import { seedPointAwards, seedPointPreset, seedStudentGroup, type SeedAward } from "../builders/points"
import { DEMO_TIME_ZONE, demoClasses, getDemoInstant, type DemoClass } from "../demoSchool"
import { isWeekend } from "./schoolDays"

const TERM_DAY_COUNT = 84
const GROUP_NAMES = ["Otters", "Pandas", "Robins", "Tigers"]
const SHARED_PRESET_IDS = ["teamwork", "kindness"]

/** `probability` is the chance that one student gets the award on one school day. */
const DAILY_AWARDS = [
	{ clockTime: "08:55", reason: "Homework", amount: 1, shared: false, probability: 0.1 },
	{ clockTime: "09:40", reason: "Great effort", amount: 1, shared: true, probability: 0.13 },
	{ clockTime: "10:25", reason: "Off task", amount: -1, shared: false, probability: 0.035 },
	{ clockTime: "12:45", reason: "Kindness", amount: 1, shared: true, probability: 0.07 },
	{ clockTime: "14:10", reason: "Presented to the class", amount: 3, shared: true, probability: 0.015 },
]
const TEAMWORK_PROBABILITY = 0.13

/** A fraction from 0 to 1 that depends only on `keys`, so that the demo is the same on every run. */
function hashToFraction(...keys: (string | number)[]): number {
	return hash("sha256", keys.join("/"), "buffer").readUInt32BE() / 2 ** 32
}

function buildGroups({ students }: DemoClass): StudentGroup[] {
	return GROUP_NAMES.map((name, groupIndex) => ({
		id: name.toLowerCase(),
		name,
		studentIds: students
			.filter(
				(_student, index) =>
					(index + Math.floor(index / GROUP_NAMES.length)) % GROUP_NAMES.length === groupIndex,
			)
			.map(({ id }) => id),
	}))
}

function buildDayAwards(demoClass: DemoClass, nowMs: number, dayOffset: number): SeedAward[] {
	const individualAwards = DAILY_AWARDS.map(({ clockTime, probability, ...details }) => ({
		...details,
		awardedAt: getDemoInstant(nowMs, dayOffset, clockTime),
		studentIds: demoClass.students
			.map(({ id }) => id)
			.filter((id) => hashToFraction(id, dayOffset, details.reason) < probability),
	}))
	const groupAwards = buildGroups(demoClass)
		.filter(({ id }) => hashToFraction(id, dayOffset) < TEAMWORK_PROBABILITY)
		.map(({ studentIds }) => ({
			studentIds,
			reason: "Teamwork",
			amount: 2,
			shared: true,
			awardedAt: getDemoInstant(nowMs, dayOffset, "11:15"),
		}))
	const isSchoolTime = (instantMs: number): boolean =>
		instantMs <= nowMs && !isWeekend(toCalendarDate(instantMs, DEMO_TIME_ZONE))

	return [...individualAwards, ...groupAwards]
		.map((award, index) => ({ ...award, awardId: `day${dayOffset}-award-${index}` }))
		.filter(({ studentIds, awardedAt }) => studentIds.length > 0 && isSchoolTime(awardedAt))
}

export async function seedDemoPoints(nowMs: number): Promise<void> {
	const sharedPresets = resolvePresets([]).filter(({ id }) => SHARED_PRESET_IDS.includes(id))
	await Promise.all(
		demoClasses.flatMap((demoClass) => [
			seedPointAwards(
				demoClass.id,
				range(-TERM_DAY_COUNT, 1).flatMap((dayOffset) => buildDayAwards(demoClass, nowMs, dayOffset)),
			),
			...buildGroups(demoClass).map((group) => seedStudentGroup(demoClass.id, group)),
			...sharedPresets.map((preset) => seedPointPreset(demoClass.id, { ...preset, shared: true })),
		]),
	)
}
