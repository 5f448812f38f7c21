import AsyncStorage from "@react-native-async-storage/async-storage"
import { getReactNativePersistence } from "firebase/auth"
import { registerBackgroundCheck } from "./adapters/phone/backgroundCheck"
import { createPhoneDependencies } from "./adapters/phone/createPhoneDependencies"
import { PHONE_RETURN_URL } from "./domain/account/signInProtocol"
import { registerReleaseApp } from "./registerReleaseApp"
import { showUndeliveredNotifications } from "./services/notifications/notifications"

const dependencies = registerReleaseApp({
	persistence: getReactNativePersistence(AsyncStorage),
	returnUrl: PHONE_RETURN_URL,
	createDependencies: createPhoneDependencies,
})
registerBackgroundCheck(() => showUndeliveredNotifications(dependencies))
