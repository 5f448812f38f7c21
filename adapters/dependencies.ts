import type { ComponentType } from "react"
import type { FirebaseClients } from "../lib/firebase"
import type { AdSlot } from "./adSlot"
import type { DeviceAudio } from "./audio"
import type { CallTransport } from "./callTransport"
import type { Connectivity } from "./connectivity"
import type { DateTimeInputProps } from "./dateTimeInput"
import type { DeviceFiles } from "./deviceFiles"
import type { HtmlViewProps } from "./htmlView"
import type { KeyValueStorage } from "./keyValueStorage"
import type { Locks } from "./locks"
import type { MediaPicker } from "./mediaPicker"
import type { MediaProcessor } from "./mediaProcessor"
import type { MediaStore } from "./mediaStore"
import type { Notifier } from "./notifier"
import type { OAuthClient } from "./oauthClient"
import type { Permissions } from "./permissions"
import type { PushGateway } from "./pushGateway"
import type { Sharing } from "./sharing"
import type { TextLinkProps } from "./textLink"

/** What differs between the phone and the PC. */
export interface DeviceAdapters {
	storage: KeyValueStorage
	locks: Locks
	connectivity: Connectivity
	permissions: Permissions
	deviceFiles: DeviceFiles
	mediaPicker: MediaPicker
	mediaProcessor: MediaProcessor
	sharing: Sharing
	notifier: Notifier
	audio: DeviceAudio
	TextLink: ComponentType<TextLinkProps>
	HtmlView: ComponentType<HtmlViewProps>
	DateTimeInput: ComponentType<DateTimeInputProps>
}

/** The services that the app defines its own interface for. */
export interface ServiceAdapters {
	oauthClient: OAuthClient
	mediaStore: MediaStore
	pushGateway: PushGateway
	callTransport: CallTransport
	adSlot: AdSlot
}

/** Where the app's backend is. */
export interface Backend extends FirebaseClients {
	/** Origin of the hosted PC build, for links that leave the app. */
	webAppUrl: string
}

/** Everything that differs between release, development and tests. */
export interface AppDependencies extends Backend, DeviceAdapters, ServiceAdapters {}
