import { cleanupAsync, configure } from "@testing-library/react-native"
import { deleteApp, getApps } from "firebase/app"
import { setLogLevel } from "firebase/firestore"
import { setLogLevel as setRestLogLevel } from "firebase/firestore/lite"
import { AppState, Linking } from "react-native"
import { WAIT_TIMEOUT_MS } from "./waitUntil"

// Expo's setup replaces fetch with one that needs its native module.
Object.assign(globalThis, globalThis.nodeNetworking)
AppState.currentState = "active"
Linking.openURL.mockResolvedValue(true)
configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS })
// Tests provoke denials on purpose, and the SDK would log each one.
setLogLevel("silent")
setRestLogLevel("silent")

// Listeners deliver real network events at any time, so updates outside act() are expected.
const logConsoleError = console.error
console.error = (message, ...details) => {
	if (!String(message).includes("act(")) logConsoleError(message, ...details)
}

afterEach(async () => {
	await cleanupAsync()
	await Promise.all(getApps().map(deleteApp))
})
