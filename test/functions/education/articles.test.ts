import { seedArticle } from "../../../dev/seed/builders/education"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { getArticleMediaItem } from "../../../domain/education/article"
import { getArticleRef, getArticleSummaryRef } from "../../../functions/src/education/articles"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { createOperator, createParent, createTeacher } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

async function saveArticle(article, changes) {
	return invokeCallable(await createOperator(), "saveArticle", {
		...article,
		articleId: article.id,
		...changes,
	})
}

async function seedArticleWithCover() {
	const { id } = await seedArticle()
	const cover = await seedAttachment(getArticleMediaItem(id), "operator", {
		name: "Cover.jpg",
		mime: "image/jpeg",
		content: Buffer.from("x"),
	})
	return seedArticle({ id, coverFileId: cover.fileId })
}

it.each(["saveArticle", "deleteArticle"])("denies %s to a teacher and a parent", async (name) => {
	const article = await seedArticle({ status: "draft" })
	const input = { ...article, articleId: article.id }

	await expectFailure(invokeCallable(await createTeacher(), name, input), "permission-denied")
	await expectFailure(invokeCallable(await createParent(), name, input), "permission-denied")
})

it("publishes a summary with the reading time and without the body", async () => {
	const article = await seedArticle({ status: "draft" })

	await saveArticle(article, { status: "published", body: "word ".repeat(450) })

	const summary = (await getArticleSummaryRef(article.id).get()).data()
	expect(summary).toMatchObject({ status: "published", readingMinutes: 3 })
	expect(summary).not.toHaveProperty("body")
})

it("keeps the time of the first publication after an edit", async () => {
	const article = await seedArticle({ publishedAt: 1000 })

	await saveArticle(article, { title: "Edited" })

	expect((await getArticleRef(article.id).get()).get("publishedAt").toMillis()).toBe(1000)
})

it.each([
	["an empty body", { body: " " }],
	["a 20,001-character body", { body: "a".repeat(20_001) }],
	["an invalid month", { month: "2030-13" }],
])("rejects the publication of %s", async (_title, changes) => {
	await expectFailure(
		saveArticle(await seedArticle({ status: "draft" }), { ...changes, status: "published" }),
		"invalid-input",
	)
})

it("deletes a cover that was removed", async () => {
	const article = await seedArticleWithCover()

	await saveArticle(article, { coverFileId: null })

	expect((await mediaFiles.doc(article.coverFileId).get()).exists).toBe(false)
})

it("deletes an article with its summary and files", async () => {
	const { id, coverFileId } = await seedArticleWithCover()

	await invokeCallable(await createOperator(), "deleteArticle", { articleId: id })

	for (const reference of [getArticleRef(id), getArticleSummaryRef(id), mediaFiles.doc(coverFileId)])
		expect((await reference.get()).exists).toBe(false)
})
