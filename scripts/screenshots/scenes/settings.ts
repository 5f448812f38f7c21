import type { Page } from "playwright-core"
import { getUserKey } from "../../../adapters/storedValues"
import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { OutboxItem } from "../../../domain/outbox/outboxItem"
import type { Scene } from "../scene"
import { clickControl } from "../steps"

const { teacher, parent } = demoAccounts

const REJECTED_COMMENT: OutboxItem = {
	id: "rejected-comment",
	kind: "saveTermComment",
	payload: {
		classId: "transferred-class",
		studentId: "student",
		text: "Hana now reads aloud with confidence, and she has started to check her own work in math.",
		shared: false,
		editedAt: Date.now(),
	},
	sequence: 1,
	queuedAt: Date.now(),
	status: "failed",
	failure: { reason: "permission-denied" },
	progress: 0,
}

function storeRejectedComment(page: Page): Promise<unknown> {
	return page.addInitScript(({ key, json }) => localStorage.setItem(key, json), {
		key: getUserKey(teacher.id, `outbox/${REJECTED_COMMENT.id}`),
		json: JSON.stringify(REJECTED_COMMENT),
	})
}

export const settingsScenes: Scene[] = [
	{ name: "settings-teacher-home", account: teacher, path: "/settings" },
	{ name: "settings-teacher-not-sent-banner", account: teacher, path: "/", setUp: storeRejectedComment },
	{
		name: "settings-teacher-not-sent",
		account: teacher,
		path: "/",
		setUp: storeRejectedComment,
		prepare: clickControl("button", "View"),
	},
	{ name: "settings-parent-profile", account: parent, path: "/settings/profile" },
	{
		name: "settings-parent-photo-menu",
		account: parent,
		path: "/settings/profile",
		prepare: clickControl("button", "Add photo"),
	},
	{ name: "settings-parent-permissions", account: parent, path: "/settings/permissions" },
	{ name: "settings-parent-diagnostics", account: parent, path: "/settings/diagnostics" },
	{
		name: "settings-parent-sign-out",
		account: parent,
		path: "/settings",
		prepare: clickControl("button", "Sign out"),
	},
]
