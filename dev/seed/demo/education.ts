import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { getArticleMediaItem, type Article } from "../../../domain/education/article"
import { addMonths, toMonth } from "../../../domain/education/articleMonths"
import { MINUTE_MS, toInstant } from "../../../domain/time"
import { demoAccounts } from "../../accounts/demoAccounts"
import { seedArticle } from "../builders/education"
import { seedAttachment } from "../builders/media"
import { DEMO_TIME_ZONE } from "../demoSchool"
import { createSamplePdf, createSamplePhoto } from "../sampleFiles"
import { ARTICLE_COVERS } from "./articleCovers"

/** The text is in articles/<id>.md, whose first line is the title. */
interface DemoArticle extends Pick<Article, "id" | "category"> {
	monthOffset: number
	coverSvg: string
	isDraft?: boolean
	/** The prompts of each worksheet, by title. */
	worksheets?: Record<string, string[]>
}

const ANSWER_LINE = "_".repeat(68)

// Newest first.
const DEMO_ARTICLES: DemoArticle[] = [
	{
		id: "class-jobs",
		monthOffset: 1,
		category: "materials",
		coverSvg: ARTICLE_COVERS.checklist,
		isDraft: true,
	},
	{
		id: "ice-science",
		monthOffset: 0,
		category: "materials",
		coverSvg: ARTICLE_COVERS.snowflake,
		worksheets: {
			"Ice investigation sheet": [
				"Our question",
				"I predict",
				"We changed",
				"We kept the same",
				"We saw",
				"Now I wonder",
			],
		},
	},
	{ id: "reading-aloud", monthOffset: 0, category: "trends", coverSvg: ARTICLE_COVERS.books },
	{ id: "fraction-strips", monthOffset: 0, category: "materials", coverSvg: ARTICLE_COVERS.fractions },
	{
		id: "thank-you-letters",
		monthOffset: -1,
		category: "materials",
		coverSvg: ARTICLE_COVERS.envelope,
		worksheets: {
			"Letter planner": [
				"I am writing to",
				"What they did",
				"The difference it made",
				"My question or wish for them",
			],
			"Partner check": ["The detail I liked best", "One thing I want to know more about"],
		},
	},
	{ id: "chatbots-and-homework", monthOffset: -1, category: "trends", coverSvg: ARTICLE_COVERS.speech },
	{ id: "dice-games", monthOffset: -1, category: "materials", coverSvg: ARTICLE_COVERS.dice },
	{ id: "evening-screens", monthOffset: -1, category: "trends", coverSvg: ARTICLE_COVERS.moon },
	{
		id: "nature-journal",
		monthOffset: -2,
		category: "materials",
		coverSvg: ARTICLE_COVERS.leaf,
		worksheets: {
			"Nature journal page": [
				"Date, place and weather",
				"I notice",
				"I counted or measured",
				"What changed since last time",
			],
		},
	},
	{ id: "student-led-meetings", monthOffset: -2, category: "trends", coverSvg: ARTICLE_COVERS.checklist },
	{ id: "next-step-feedback", monthOffset: -2, category: "trends", coverSvg: ARTICLE_COVERS.steps },
]

async function seedDemoArticle(
	{ id, category, monthOffset, coverSvg, isDraft, worksheets = {} }: DemoArticle,
	index: number,
	nowMs: number,
): Promise<void> {
	const item = getArticleMediaItem(id)
	const ownerId = demoAccounts.operator.id
	const [heading = "", ...lines] = (await readFile(join(__dirname, "articles", `${id}.md`), "utf8")).split(
		"\n",
	)
	const { thumbnail, ...cover } = await createSamplePhoto("Cover.jpg", coverSvg)
	const attachments = Object.entries(worksheets).map(async ([title, prompts]) =>
		seedAttachment(
			item,
			ownerId,
			await createSamplePdf(
				title,
				prompts.flatMap((prompt) => [prompt, ANSWER_LINE, ANSWER_LINE, " "]),
			),
		),
	)
	const month = addMonths(toMonth(nowMs, DEMO_TIME_ZONE), monthOffset)
	await seedArticle({
		id,
		category,
		month,
		title: heading.replace("# ", "").trim(),
		body: lines.join("\n").trim(),
		attachments: await Promise.all(attachments),
		coverFileId: (await seedAttachment(item, ownerId, cover)).fileId,
		status: isDraft ? "draft" : "published",
		publishedAt: isDraft ? null : toInstant(`${month}-01T09:00`, DEMO_TIME_ZONE) - index * MINUTE_MS,
	})
}

export async function seedDemoEducation(nowMs: number): Promise<void> {
	await Promise.all(DEMO_ARTICLES.map((article, index) => seedDemoArticle(article, index, nowMs)))
}
