import { useState, type ReactNode } from "react"
import { Linking } from "react-native"
import { WebView } from "react-native-webview"
import { isOpenableUrl } from "../../helpers/isOpenableUrl"
import { showFailureToast } from "../../lib/toast"
import type { HtmlViewProps } from "../htmlView"

// The library hands a URL outside this list to the system itself, whatever its scheme.
const ALL_ORIGINS = ["*"]
const DOCUMENT_URL = "about:blank"

function openLink(url: string): void {
	if (isOpenableUrl(url)) Linking.openURL(url).catch(showFailureToast)
}

function handleNavigationRequest({ url }: { url: string }): boolean {
	openLink(url)
	return url === DOCUMENT_URL
}

export function PhoneHtmlView({ html }: HtmlViewProps): ReactNode {
	// The system can terminate the web content process to free memory, which leaves the view blank.
	const [terminationCount, setTerminationCount] = useState(0)
	const handleTermination = (): void => setTerminationCount(terminationCount + 1)

	return (
		<WebView
			key={terminationCount}
			source={{ html }}
			javaScriptEnabled={false}
			originWhitelist={ALL_ORIGINS}
			onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
			onShouldStartLoadWithRequest={handleNavigationRequest}
			onContentProcessDidTerminate={handleTermination}
			onRenderProcessGone={handleTermination}
			// A preview would load the linked page inside the app.
			allowsLinkPreview={false}
			// The document applies the system's text size itself, because iOS does not.
			textZoom={100}
			decelerationRate={0.998}
		/>
	)
}
