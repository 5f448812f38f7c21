import { chromium, type Browser } from "playwright-core"
import which from "which"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]

/** Chromium reads only the last --disable-features, so this repeats what it needs of Playwright's list. */
const DISABLED_FEATURES = [
	// Each starts a renderer for every window's address bar, in headless mode too.
	"WebUIOmniboxPopup",
	"WebUIOmniboxAimPopup",
	// These contact Google or search the local network.
	"AimEnabled",
	"MediaRouter",
	"NetworkTimeServiceQuerying",
	"OptimizationHints",
	"PreconnectToSearch",
	// These change navigation or drop input after it.
	"AvoidCorsURLLoaderRestartOnRedirect",
	"AvoidUnnecessaryBeforeUnloadCheckSync",
	"HttpsFirstBalancedModeAutoEnable",
	"HttpsUpgrades",
	"PaintHolding",
	// A browser outlives its contexts.
	"DestroyProfileOnBrowserClose",
]

export function launchChromium(args: string[] = []): Promise<Browser> {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
	if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.")
	return chromium.launch({
		executablePath,
		args: ["--disable-gpu", "--disable-quic", `--disable-features=${DISABLED_FEATURES.join(",")}`, ...args],
	})
}
