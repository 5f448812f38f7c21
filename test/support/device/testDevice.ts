import { deleteApp } from "firebase/app"
import { getReactNativePersistence } from "firebase/auth"
import { randomUUID } from "node:crypto"
import { FirestoreMediaStore } from "../../../adapters/firestore/mediaStore"
import { FirestorePushGateway } from "../../../adapters/firestore/pushGateway"
import { createPhoneLocks } from "../../../adapters/phone/locks"
import { ChooserOAuthClient } from "../../../dev/accounts/chooserOAuthClient"
import { createEmulatorBackend } from "../../../dev/emulators/emulatorBackend"
import { LOOPBACK_HOST, readPortOffset } from "../../../dev/emulators/environment"
import { createFakeServices } from "../../../dev/fakes/createFakeServices"
import { signInWithProvider } from "../../../services/auth/session"
import { subscribeToConnectivity } from "../../../services/connectivity"
import { Outbox } from "../../../services/outbox/outbox"
import { outboxWrites } from "../../../services/outbox/outboxWrites"
import { createAppStore } from "../../../store/createAppStore"
import { setSession } from "../../../store/sessionSlice"
import { createDeviceAdapters } from "./deviceAdapters"

const stopFunctions = []

afterEach(() => {
	for (const stopOutbox of stopFunctions.splice(0)) stopOutbox()
})

/** The parts of a device that last only as long as the app's process. */
function createProcessDependencies(device, appName) {
	const address = { host: LOOPBACK_HOST, portOffset: readPortOffset(), appName }
	const backend = createEmulatorBackend(address, getReactNativePersistence(device.storage))
	const locks = createPhoneLocks()
	return {
		...backend,
		...createFakeServices({ ...device, ...backend }),
		locks,
		mediaStore: new FirestoreMediaStore(backend, device.deviceFiles),
		pushGateway: new FirestorePushGateway(backend, device.storage, locks),
	}
}

/** A signed-out phone, usable as `AppDependencies`. Its sign-in page chooses `device.account`. */
export function createDevice(account) {
	const device = {
		...createDeviceAdapters(),
		account,
		userId: account?.id,
		oauthClient: new ChooserOAuthClient(),
	}
	device.oauthClient.onRequest = ({ onChoose }) => onChoose(device.account)
	return Object.assign(device, createProcessDependencies(device, randomUUID()))
}

/** A phone on which `account` has signed in. It is also that account's `ServiceContext`. */
export async function createSignedInDevice(account) {
	const device = createDevice(account)
	await createAppStore(device).dispatch(
		signInWithProvider(account.role === "teacher" ? "education" : "kakao"),
	)
	return device
}

/** Discards the SDK's memory and connections, and keeps the device's storage and files. */
export async function restartDevice(device) {
	const { app } = device.auth
	const appName = app.name
	await deleteApp(app)
	Object.assign(device, createProcessDependencies(device, appName))
}

/** Runs a signed-in device's store and outbox without screens. */
export function startServices(device, writes = outboxWrites) {
	const store = createAppStore(device)
	store.dispatch(setSession({ userId: device.userId, role: device.account.role }))
	const unsubscribe = store.dispatch(subscribeToConnectivity())
	const outbox = new Outbox(device, store, writes)
	const stopOutbox = outbox.start()

	function stopServices() {
		unsubscribe()
		stopOutbox()
	}

	/** Opens a subscription and returns a function that reads its current entry. */
	function openSubscription(subscription, parameters) {
		const key = { userId: device.userId, parameters }
		const selectEntry = subscription.createSelector(key)
		store.dispatch(subscription.subscribe(key))
		return () => selectEntry(store.getState())
	}

	stopFunctions.push(stopServices)
	return { store, outbox, openSubscription, stopServices }
}
