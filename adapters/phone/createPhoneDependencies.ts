import AsyncStorage from "@react-native-async-storage/async-storage"
import type { AppDependencies, Backend } from "../dependencies"
import { createCampaignAdSlot } from "../firestore/adSlot"
import { FirestoreMediaStore } from "../firestore/mediaStore"
import { FirestorePushGateway } from "../firestore/pushGateway"
import { createMediaPicker } from "../universal/mediaPicker"
import { createPhoneConnectivity } from "./connectivity"
import { phoneAudio } from "./audio"
import { PhoneHtmlView } from "./PhoneHtmlView"
import { PhoneTextLink } from "./PhoneTextLink"
import { createPhoneCallTransport } from "./callTransport"
import { phoneDeviceFiles } from "./deviceFiles"
import { createPhoneLocks } from "./locks"
import { phoneMediaProcessor } from "./mediaProcessor"
import { createPhoneNotifier } from "./notifier"
import { phonePermissions } from "./permissions"
import { PhoneDateTimeInput } from "./PhoneDateTimeInput"
import { phoneSharing } from "./sharing"

export function createPhoneDependencies(backend: Backend): Omit<AppDependencies, "oauthClient"> {
	const locks = createPhoneLocks()
	const mediaStore = new FirestoreMediaStore(backend, phoneDeviceFiles)
	return {
		...backend,
		storage: AsyncStorage,
		locks,
		connectivity: createPhoneConnectivity(),
		permissions: phonePermissions,
		deviceFiles: phoneDeviceFiles,
		mediaPicker: createMediaPicker(phoneDeviceFiles, 1000),
		mediaProcessor: phoneMediaProcessor,
		sharing: phoneSharing,
		DateTimeInput: PhoneDateTimeInput,
		HtmlView: PhoneHtmlView,
		TextLink: PhoneTextLink,
		audio: phoneAudio,
		notifier: createPhoneNotifier(),
		mediaStore,
		pushGateway: new FirestorePushGateway(backend, AsyncStorage, locks),
		callTransport: createPhoneCallTransport(backend),
		adSlot: createCampaignAdSlot(backend, mediaStore),
	}
}
