import { chromium, type Browser } from "playwright-core"
import which from "which"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]

export function launchChromium(args: string[] = []): Promise<Browser> {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
	if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.")
	return chromium.launch({ executablePath, args: ["--disable-gpu", "--disable-quic", ...args] })
}
