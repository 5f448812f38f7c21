import type { Role } from "../../domain/auth/user"
import type { Outcome } from "./OutcomeCard"

const CLASS_CONTENTS = [
	"Students and their linked parents",
	"Notices, forms, answers and albums",
	"All notes, points and records, including the private ones",
]

export const GIVING_TEACHER_OUTCOMES: Outcome[] = [
	{ icon: "arrow-redo", tone: "success", title: "What moves", items: CLASS_CONTENTS },
	{
		icon: "lock-closed",
		tone: "warning",
		title: "What changes",
		items: [
			"You lose access to the class, and to your chats and call recordings in it.",
			"The new teacher can't see those chats. Parents are told, and start new ones.",
			"Scheduled notices go back to drafts.",
		],
	},
]

export const ACCEPTING_TEACHER_OUTCOMES: Outcome[] = [
	{ icon: "download", tone: "success", title: "What you get", items: CLASS_CONTENTS },
	{
		icon: "chatbubbles",
		tone: "blue",
		title: "What changes",
		items: [
			"The current teacher loses access. Their chats and call recordings stay private.",
			"Parents are told and get new chats.",
			"Scheduled notices wait for you in drafts.",
		],
	},
]

function buildDeletionOutcomes(erasedItems: string[], retainedItems: string[]): Outcome[] {
	return [
		{ icon: "trash", tone: "danger", title: "What goes", items: erasedItems },
		{ icon: "shield-checkmark", tone: "success", title: "What stays", items: retainedItems },
	]
}

export const DELETION_OUTCOMES: Record<Role, Outcome[]> = {
	parent: buildDeletionOutcomes(
		[
			"Your account, name and photo",
			"Your links to your children",
			"Your chats, calls and recordings",
			"Your answers, signatures and bookings. Any consent you gave no longer counts, and the teacher is told.",
		],
		[
			"Your child's place in the class",
			"The teacher's notes, points and records",
			"Another parent's answers and chats",
		],
	),
	teacher: buildDeletionOutcomes(
		[
			"Your account, name and photo",
			"Your chats, calls and recordings",
			"Your archived classes and everything in them, for their parents too",
		],
		["Classes you transferred, with the notices, photos and notes you added", "Parents' own accounts"],
	),
}
