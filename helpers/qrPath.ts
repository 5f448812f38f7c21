import { encode } from "uqr"

/** The quiet zone that the QR standard requires, in modules. */
const QR_BORDER_SIZE = 4

/** A QR code as SVG path data in a `size` × `size` box. */
export function buildQrPath(text: string): { path: string; size: number } {
	const { data, size } = encode(text, { ecc: "M", border: QR_BORDER_SIZE })
	const modules = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
	return { path: modules.join(""), size }
}
