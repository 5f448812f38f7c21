import type { Query } from "firebase-admin/firestore"
import type { User } from "../../../domain/auth/user"
import { firestore } from "../admin"

// Collection group queries, because an account leaves data in classes of which it is no longer a member.

export function buildMembershipsQuery(userId: string): Query {
	return firestore.collectionGroup("memberships").where("userId", "==", userId)
}

export function buildThreadsQuery({ id, role }: User): Query {
	return role === "teacher"
		? firestore.collectionGroup("threads").where("teacherId", "==", id)
		: firestore.collectionGroup("threads").where("parentId", "==", id)
}

export async function listTaughtClassIds(userId: string): Promise<string[]> {
	const { docs } = await firestore.collection("classes").where("teacherId", "==", userId).select().get()
	return docs.map(({ id }) => id)
}
