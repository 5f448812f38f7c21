import { initializeTestEnvironment } from "@firebase/rules-unit-testing"
import { difference } from "es-toolkit"
import { setLogLevel } from "firebase/firestore"
import { EMULATOR_PROJECT_ID } from "../../../dev/emulators/ports"
import { seedClass, seedStudent } from "../../../dev/seed/builders/classes"
import { getUserRef } from "../../../functions/src/admin"
import {
	createLinkedParent,
	createOperator,
	createParent,
	createTeacher,
	createTestClass,
} from "../../support/fixtures"
import { accessTables } from "./tableRegistry"

/** The confirmed parents of `fixture.student`. */
export const CONFIRMED_PARENTS = ["parent", "otherParent"]
export const STUDENT_PARENTS = [...CONFIRMED_PARENTS, "unconfirmedParent"]
export const CLASS_PARENTS = [...STUDENT_PARENTS, "classmateParent"]
export const MEMBERS = ["teacher", ...CLASS_PARENTS]
export const ACTIVE_USERS = [...MEMBERS, "otherTeacher", "unlinkedParent", "operator"]
export const NOBODY = []

const ACTOR_NAMES = [...ACTIVE_USERS, "deletedAccount", "signedOut"]

setLogLevel("silent")

/** A class with two students and one account for each actor. */
export async function createActorFixture() {
	const { classId, teacher, student, parent } = await createTestClass()
	const classmate = await seedStudent(classId, { name: "Ben", number: 2 })
	const actors = {
		teacher,
		parent,
		otherParent: await createLinkedParent(classId, student.id, { name: "Daeho Kim", relation: "father" }),
		unconfirmedParent: await createLinkedParent(classId, student.id, {
			name: "Lina Aziz",
			status: "unconfirmed",
		}),
		classmateParent: await createLinkedParent(classId, classmate.id, {
			name: "Tom Hale",
			relation: "father",
		}),
		otherTeacher: await createTeacher("Mr. Osei"),
		unlinkedParent: await createParent("Alex Morgan"),
		operator: await createOperator(),
		deletedAccount: await createParent("Kate Novak"),
		signedOut: { id: "signed-out" },
	}
	await seedClass(actors.otherTeacher)
	await getUserRef(actors.deletedAccount.id).update({ deletionRequestedAt: new Date() })
	return { classId, classPath: `classes/${classId}`, student, classmate, actors }
}

async function isAllowed(request) {
	try {
		await request
		return true
	} catch (error) {
		if (error.code === "permission-denied") return false
		throw error
	}
}

/** Seeds a fixture and connects a client for each actor. */
async function connectActors(seedDocuments) {
	const environment = await initializeTestEnvironment({ projectId: EMULATOR_PROJECT_ID })
	const fixture = await createActorFixture()
	Object.assign(fixture, await seedDocuments(fixture))
	const databases = new Map(
		ACTOR_NAMES.map((name) => {
			const context =
				name === "signedOut"
					? environment.unauthenticatedContext()
					: environment.authenticatedContext(fixture.actors[name].id)
			return [name, context.firestore()]
		}),
	)

	/** Calls `perform` as each of `names` concurrently, and resolves with those who succeed. */
	async function findAllowedActors(names, perform) {
		const results = await Promise.all(
			names.map((name) =>
				isAllowed(perform({ ...fixture, db: databases.get(name), actor: fixture.actors[name] })),
			),
		)
		return names.filter((_name, index) => results[index])
	}

	return { environment, findAllowedActors }
}

/** An update of a missing document fails with "not-found" only after the rules have allowed it. */
function ignoreNotFound(error) {
	if (error.code !== "not-found") throw error
}

function registerTable(title, seedDocuments, rows) {
	async function seedRows() {
		const { findAllowedActors } = await connectActors(seedDocuments)
		return rows.map(([operation, expectedNames, perform]) => ({
			operation,
			findUnexpectedActors: () =>
				findAllowedActors(difference(ACTOR_NAMES, expectedNames), (request) =>
					perform(request).catch(ignoreNotFound),
				),
		}))
	}
	accessTables.push({ title, seedRows })
}

/**
 * Defines one test for each row `[operation, allowed actor names, perform]`. The test calls
 * `perform({ db, actor, ...fixture })` as every actor and asserts that exactly the listed ones succeed.
 * `seedDocuments(fixture)` runs once, with the Admin SDK; what it returns is added to the fixture.
 */
export function defineAccessTable(title, seedDocuments, rows) {
	registerTable(title, seedDocuments, rows)

	describe(title, () => {
		let connection

		beforeAll(async () => {
			connection = await connectActors(seedDocuments)
		})

		afterAll(() => connection.environment.cleanup())

		it.each(rows)("%s is allowed for %j only", async (_operation, expectedNames, perform) => {
			// The other actors go first, because an allowed write can change what the rules see.
			const allowedNames = await connection.findAllowedActors(difference(ACTOR_NAMES, expectedNames), perform)
			for (const name of expectedNames)
				allowedNames.push(...(await connection.findAllowedActors([name], perform)))
			expect(allowedNames).toEqual(expectedNames)
		})
	})
}
