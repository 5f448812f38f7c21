import AsyncStorage from "@react-native-async-storage/async-storage"
import type { AppDependencies, Backend } from "../dependencies"
import { createCampaignAdSlot } from "../firestore/adSlot"
import { FirestoreMediaStore } from "../firestore/mediaStore"
import { FirestorePushGateway } from "../firestore/pushGateway"
import { createMediaPicker } from "../universal/mediaPicker"
import { BrowserDateTimeInput } from "./BrowserDateTimeInput"
import { browserConnectivity } from "./connectivity"
import { browserAudio } from "./audio"
import { BrowserHtmlView } from "./BrowserHtmlView"
import { BrowserTextLink } from "./BrowserTextLink"
import { createBrowserCallTransport } from "./callTransport"
import { browserDeviceFiles } from "./deviceFiles"
import { browserLocks } from "./locks"
import { browserMediaProcessor } from "./mediaProcessor"
import { createBrowserNotifier } from "./notifier"
import { browserPermissions } from "./permissions"
import { browserSharing } from "./sharing"

export function createBrowserDependencies(backend: Backend): Omit<AppDependencies, "oauthClient"> {
	const mediaStore = new FirestoreMediaStore(backend, browserDeviceFiles)
	return {
		...backend,
		storage: AsyncStorage,
		locks: browserLocks,
		connectivity: browserConnectivity,
		permissions: browserPermissions,
		deviceFiles: browserDeviceFiles,
		mediaPicker: createMediaPicker(browserDeviceFiles, 1),
		mediaProcessor: browserMediaProcessor,
		sharing: browserSharing,
		DateTimeInput: BrowserDateTimeInput,
		HtmlView: BrowserHtmlView,
		TextLink: BrowserTextLink,
		audio: browserAudio,
		notifier: createBrowserNotifier(),
		mediaStore,
		pushGateway: new FirestorePushGateway(backend, AsyncStorage, browserLocks),
		callTransport: createBrowserCallTransport(backend),
		adSlot: createCampaignAdSlot(backend, mediaStore),
	}
}
