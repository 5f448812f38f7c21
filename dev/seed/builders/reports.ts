import type { TermComment } from "../../../domain/reports/termComment"
import { getClassCollection } from "../../../functions/src/admin"

export async function seedTermComment(
	classId: string,
	{ editedAt = Date.now(), ...fields }: Pick<TermComment, "studentId"> & Partial<TermComment>,
): Promise<void> {
	await getClassCollection(classId, "termComments")
		.doc(fields.studentId)
		.set({ text: "A happy and hard-working term.", shared: false, editedAt: new Date(editedAt), ...fields })
}
