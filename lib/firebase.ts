import { initializeApp, type FirebaseOptions } from "firebase/app"
import { initializeAuth, type Auth, type Persistence } from "firebase/auth"
import {
	initializeFirestore,
	memoryEagerGarbageCollector,
	memoryLocalCache,
	type Firestore,
} from "firebase/firestore"
import { getFirestore as getRestFirestore, type Firestore as RestFirestore } from "firebase/firestore/lite"
import { getFunctions, type Functions } from "firebase/functions"

export interface FirebaseClients {
	auth: Auth
	firestore: Firestore
	/** Carries media chunks as separate requests, so that a transfer never delays listeners or writes. */
	restFirestore: RestFirestore
	functions: Functions
}

export interface FirebaseSettings {
	options: FirebaseOptions
	functionsRegion: string
	/** Distinguishes several clients in one process. */
	appName?: string
}

export function createFirebaseClients(settings: FirebaseSettings, persistence: Persistence): FirebaseClients {
	const app = initializeApp(settings.options, settings.appName)
	// Eager collection drops a document with its last listener, so none stays in memory after sign-out.
	const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() })
	return {
		auth: initializeAuth(app, { persistence }),
		firestore: initializeFirestore(app, { localCache }),
		restFirestore: getRestFirestore(app),
		functions: getFunctions(app, settings.functionsRegion),
	}
}
