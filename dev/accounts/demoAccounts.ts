import type { Role } from "../../domain/auth/user"

export interface Account {
	id: string
	name: string
	role: Role
}

interface DemoAccount extends Account {
	description: string
}

/** The accounts that the chooser offers. The two new ones have no profile until their first sign-in. */
export const demoAccounts = {
	teacher: { id: "teacher-park", name: "Ms. Park", role: "teacher", description: "Teaches Class 3-2" },
	secondTeacher: { id: "teacher-osei", name: "Mr. Osei", role: "teacher", description: "Teaches Class 1-4" },
	newTeacher: { id: "teacher-rivera", name: "Ms. Rivera", role: "teacher", description: "New teacher" },
	parent: {
		id: "parent-sora-kim",
		name: "Sora Kim",
		role: "parent",
		description: "Mother of Minjun (3-2) and Yuna (1-4)",
	},
	secondParent: {
		id: "parent-daeho-kim",
		name: "Daeho Kim",
		role: "parent",
		description: "Father of Minjun (3-2)",
	},
	twinsParent: {
		id: "parent-grace-adeyemi",
		name: "Grace Adeyemi",
		role: "parent",
		description: "Mother of the twins Taiwo and Kehinde (3-2)",
	},
	unconfirmedParent: {
		id: "parent-lina-aziz",
		name: "Lina Aziz",
		role: "parent",
		description: "Mother of Farah (3-2), not yet confirmed",
	},
	newParent: { id: "parent-alex-morgan", name: "Alex Morgan", role: "parent", description: "New parent" },
	operator: {
		id: "operator-dana-wolfe",
		name: "Dana Wolfe",
		role: "parent",
		description: "Operator: campaigns and articles",
	},
} satisfies Record<string, DemoAccount>
