import { kebabCase } from "es-toolkit"
import type { ParentLink, Relation } from "../../domain/roster/parentLink"
import type { Student } from "../../domain/roster/student"
import { addDays, toCalendarDate, toInstant } from "../../domain/time"
import { getDeviceTimeZone } from "../../helpers/formatDate"
import { demoAccounts, type Account } from "../accounts/demoAccounts"

type ParentRow = [name: string, relation: Relation, status?: ParentLink["status"]]

export interface DemoLink extends Pick<ParentLink, "studentId" | "relation" | "status"> {
	parent: Account
}

export interface DemoClass {
	id: string
	name: string
	grade: number
	teacher: Account
	/** A student's ID is the name in lower case, such as "minjun". */
	students: Student[]
	links: DemoLink[]
}

export const DEMO_TIME_ZONE = getDeviceTimeZone()

/** The instant of `clockTime` at the demo school, `dayOffset` days from `nowMs`. */
export function getDemoInstant(nowMs: number, dayOffset: number, clockTime: string): number {
	return toInstant(
		`${addDays(toCalendarDate(nowMs, DEMO_TIME_ZONE), dayOffset)}T${clockTime}`,
		DEMO_TIME_ZONE,
	)
}

function buildRoster(parentsByStudent: Record<string, ParentRow[]>): Pick<DemoClass, "students" | "links"> {
	const students = Object.keys(parentsByStudent).map((name, index) => ({
		id: kebabCase(name),
		name,
		number: index + 1,
		archived: false,
	}))
	const links = Object.entries(parentsByStudent).flatMap(([studentName, parents]) =>
		parents.map(([name, relation, status = "confirmed"]): DemoLink => ({
			studentId: kebabCase(studentName),
			parent: {
				id: `parent-${encodeURIComponent(kebabCase(name)).replaceAll("%", "")}`,
				name,
				role: "parent",
			},
			relation,
			status,
		})),
	)
	return { students, links }
}

export const mainDemoClass: DemoClass = {
	id: "class-3-2",
	name: "3-2",
	grade: 3,
	teacher: demoAccounts.teacher,
	...buildRoster({
		Amara: [["Ngozi Okafor", "mother"]],
		Ben: [["Tom Hale", "father"]],
		Chloe: [
			["Marie Dubois", "mother"],
			["Luc Dubois", "father"],
		],
		Daniel: [["Irina Petrova", "mother"]],
		Elif: [["Zeynep Demir", "mother"]],
		Farah: [["Lina Aziz", "mother", "unconfirmed"]],
		Hana: [["Yuki Sato", "mother"]],
		Isaac: [["Ruth Cohen", "guardian"]],
		Jiwoo: [["이수진", "mother"]],
		Kehinde: [["Grace Adeyemi", "mother"]],
		Leo: [],
		Minjun: [
			["Sora Kim", "mother"],
			["Daeho Kim", "father"],
		],
		Mateo: [["Carmen Ruiz", "mother"]],
		Noah: [["Erik Lindgren", "father"]],
		Olivia: [["Hannah Brooks", "mother"]],
		Priya: [["Anil Nair", "father"]],
		Quinn: [["Siobhan Walsh", "mother"]],
		Rafael: [["Beatriz Costa", "mother"]],
		Seoyeon: [["Mina Choi", "mother"]],
		Sofia: [["Marco Bianchi", "father", "unconfirmed"]],
		Taiwo: [["Grace Adeyemi", "mother"]],
		Theo: [["Eleni Pappas", "mother"]],
		Uma: [["Divya Rao", "mother"]],
		Victor: [["Linh Tran", "mother"]],
		Wen: [["Hao Zhang", "father"]],
		Ximena: [["Paola Vargas", "mother"]],
		Yusuf: [["Omar Haddad", "father"]],
		Zoe: [["Kate Novak", "mother"]],
	}),
}

export const secondDemoClass: DemoClass = {
	id: "class-1-4",
	name: "1-4",
	grade: 1,
	teacher: demoAccounts.secondTeacher,
	...buildRoster({
		Aiden: [["Megan Clark", "mother"]],
		Bella: [["Rosa Marino", "mother"]],
		Dara: [["Sokha Chan", "father"]],
		Emil: [["Anna Weber", "mother"]],
		Iris: [],
		Kofi: [["Abena Mensah", "mother"]],
		Nadia: [["Samir Karim", "father"]],
		Yuna: [["Sora Kim", "mother"]],
	}),
}

export const demoClasses = [mainDemoClass, secondDemoClass]
