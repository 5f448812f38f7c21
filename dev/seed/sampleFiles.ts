import { PageSizes, PDFDocument, StandardFonts } from "pdf-lib"
import sharp from "sharp"
import type { AttachmentContent } from "./builders/media"

function renderJpeg(svg: string, widthPx: number): Promise<Buffer> {
	return sharp(Buffer.from(svg)).resize(widthPx).jpeg({ quality: 80 }).toBuffer()
}

/** A photo and its thumbnail, drawn from an SVG document. */
export async function createSamplePhoto(name: string, svg: string): Promise<AttachmentContent> {
	const [content, thumbnail] = await Promise.all([renderJpeg(svg, 1200), renderJpeg(svg, 360)])
	return { kind: "photo", name, mime: "image/jpeg", content, thumbnail }
}

/** A one-page PDF. The standard fonts cover Latin text only. */
export async function createSamplePdf(title: string, lines: string[]): Promise<AttachmentContent> {
	const document = await PDFDocument.create()
	const page = document.addPage(PageSizes.A4)
	page.drawText(title, {
		x: 56,
		y: 770,
		size: 22,
		font: await document.embedFont(StandardFonts.HelveticaBold),
	})
	page.drawText(lines.join("\n"), { x: 56, y: 730, size: 12, lineHeight: 22, maxWidth: 480 })
	return {
		kind: "document",
		name: `${title}.pdf`,
		mime: "application/pdf",
		content: Buffer.from(await document.save()),
	}
}
