jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"))
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"))
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default)
jest.mock("react-native-background-actions", () => ({ start: jest.fn(async () => {}) }))
jest.mock("react-native-date-picker", () => "DatePicker")
jest.mock("react-native-webview", () => ({ WebView: "WebView" }))
jest.mock("expo-font", () => ({
	useFonts: () => [true, null],
	isLoaded: () => true,
	loadAsync: async () => {},
}))
jest.mock("expo-image", () => ({ Image: "ExpoImage" }))
jest.mock("expo-video", () => ({
	VideoView: "VideoView",
	useVideoPlayer: (source) => ({ source, play() {}, pause() {} }),
}))
jest.mock("expo-linking", () => ({
	createURL: (path) => `bellpost://${path.replace(/^\//, "")}`,
}))

jest.mock("expo-crypto", () => {
	const { createHash, randomBytes, randomUUID } = require("node:crypto")
	return {
		randomUUID,
		getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
		CryptoDigestAlgorithm: { SHA256: "sha256" },
		CryptoEncoding: { HEX: "hex", BASE64: "base64" },
		digestStringAsync: async (algorithm, text, options) =>
			createHash(algorithm)
				.update(text)
				.digest(options?.encoding ?? "hex"),
	}
})

// The list's own Jest setup refers to an export that this version lacks; this is its layout half.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}))

// Unlike the preset's mock, this one calls onDismiss on iOS, as the native component does.
jest.mock("react-native/Libraries/Modal/Modal", () => {
	const React = require("react")
	function Modal({ visible = true, onDismiss, ...props }) {
		const handleDismiss = React.useEffectEvent(() => onDismiss?.())
		React.useEffect(() => {
			if (visible && require("react-native").Platform.OS === "ios") return () => handleDismiss()
		}, [visible])
		return visible ? React.createElement("Modal", props) : null
	}
	return { __esModule: true, default: Modal }
})
