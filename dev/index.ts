import AsyncStorage from "@react-native-async-storage/async-storage"
import Constants from "expo-constants"
import { getReactNativePersistence } from "firebase/auth"
import { registerBackgroundCheck } from "../adapters/phone/backgroundCheck"
import { createPhoneDependencies } from "../adapters/phone/createPhoneDependencies"
import { showUndeliveredNotifications } from "../services/notifications/notifications"
import { createEmulatorBackend } from "./emulators/emulatorBackend"
import { registerDevelopmentApp } from "./registerDevelopmentApp"

// The emulators run on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`)
const backend = createEmulatorBackend(
	{ host: hostname, portOffset: 0 },
	getReactNativePersistence(AsyncStorage),
)

const dependencies = registerDevelopmentApp(createPhoneDependencies(backend))
registerBackgroundCheck(() => showUndeliveredNotifications(dependencies))
