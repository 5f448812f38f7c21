import { buildArticleDocument } from "../../helpers/articleDocument"
import { renderMarkdown } from "../../helpers/renderMarkdown"

it.each([
	["## Steps", "<h2>Steps</h2>"],
	["[Guide](https://example.com/a)", '<p><a href="https://example.com/a">Guide</a></p>'],
	["See example.com", '<p>See <a href="http://example.com">example.com</a></p>'],
	["<script>alert(1)</script>", "<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>"],
	["[Run](javascript:alert(1))", "<p>[Run](javascript:alert(1))</p>"],
	["[Open](bellpost://settings)", "<p>[Open](bellpost://settings)</p>"],
	["![A <b>leaf](https://example.com/pixel.png)", "<p>A &lt;b&gt;leaf</p>"],
])("renders %j as %j", (markdown, expectedMarkup) => {
	expect(renderMarkdown(markdown).markup.trim()).toBe(expectedMarkup)
})

describe("buildArticleDocument", () => {
	const document = buildArticleDocument(
		{ title: "Is 1 < 2?", category: "trends", body: "Yes." },
		{ coverUri: null, fontFaces: [] },
		{ fontScale: 2, bottomInset: 0 },
	)

	it("escapes the title", () => {
		expect(document).toContain("<h1>Is 1 &lt; 2?</h1>")
	})

	it("has a policy that allows no script or outside resource", () => {
		expect(document.replaceAll("&#39;", "'")).toContain(
			`content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"`,
		)
	})

	it("applies the system's text size", () => {
		expect(document).toContain("html { font-size: 32px;")
	})
})
