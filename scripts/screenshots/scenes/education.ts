import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"
import { chainSteps, clickControl, type Step } from "../steps"

const account = demoAccounts.parent
const path = "/education"

function pressButtons(...names: string[]): Step {
	return chainSteps(...names.map((name) => clickControl("button", name)))
}

export const educationScenes: Scene[] = [
	{
		name: "education-parent-list",
		account,
		path,
		prepare: (page) => page.getByRole("button", { name: "Ad options" }).waitFor(),
	},
	{ name: "education-parent-article", account, path: `${path}/ice-science` },
	{ name: "education-parent-article-table", account, path: `${path}/next-step-feedback` },
	{
		name: "education-parent-attachments",
		account,
		path: `${path}/thank-you-letters`,
		prepare: pressButtons("Show 2 attachments"),
	},
	{ name: "education-parent-ad-menu", account, path, prepare: pressButtons("Ad options") },
	{
		name: "education-parent-ad-explanation",
		account,
		path,
		prepare: pressButtons("Ad options", "Why this ad?"),
	},
	{ name: "education-parent-ad-report", account, path, prepare: pressButtons("Ad options", "Report ad") },
	{
		name: "education-parent-hidden-advertisers",
		account,
		path,
		prepare: pressButtons("Ad options", "Hide this advertiser", "Hidden advertisers"),
	},
]
