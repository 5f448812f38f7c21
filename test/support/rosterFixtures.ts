import { getClassCollection, getMembershipRef } from "../../functions/src/admin"
import { getClassInviteRef } from "../../functions/src/classes/inviteCodes"
import { readAll } from "./fixtures"

export async function readMembership(classId, account) {
	return (await getMembershipRef(classId, account.id).get()).data()
}

export async function readInviteCode(classId) {
	return (await getClassInviteRef(classId).get()).get("code")
}

export function readParentLinks(classId) {
	return readAll(getClassCollection(classId, "parentLinks"))
}

export function readStudents(classId) {
	return readAll(getClassCollection(classId, "students").orderBy("number"))
}
