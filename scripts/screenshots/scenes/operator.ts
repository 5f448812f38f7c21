import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"

const account = demoAccounts.operator

export const operatorScenes: Scene[] = [
	{ name: "operator-home", account, path: "/" },
	{ name: "operator-campaigns", account, path: "/operator/campaigns" },
	{ name: "operator-campaign-report", account, path: "/operator/campaigns/reading-boxes" },
	{ name: "operator-campaign-ended", account, path: "/operator/campaigns/swim-lessons" },
	{ name: "operator-campaign-edit", account, path: "/operator/campaigns/reading-boxes/edit" },
	{
		name: "operator-campaign-errors",
		account,
		path: "/operator/campaigns/new",
		prepare: (page) => page.getByRole("button", { name: "Launch" }).click(),
	},
	{ name: "operator-reported-ads", account, path: "/operator/reported-ads" },
	{ name: "operator-articles", account, path: "/operator/articles" },
	{ name: "operator-article-edit", account, path: "/operator/articles/ice-science" },
	{
		name: "operator-article-preview",
		account,
		path: "/operator/articles/class-jobs",
		prepare: (page) => page.getByRole("tab", { name: "Preview" }).click(),
	},
]
