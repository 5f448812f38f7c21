import {
	collection,
	doc,
	getDoc,
	getDocs,
	limit,
	orderBy,
	query,
	setDoc,
	updateDoc,
} from "firebase/firestore"
import { randomUUID } from "node:crypto"
import { seedFinishedCall } from "../../dev/seed/builders/calls"
import { markClassArchived } from "../support/fixtures"
import { createConnectedCall } from "../support/threadFixtures"
import { defineAccessTable, NOBODY } from "./support/accessTable"
import { PARTICIPANTS, seedActorThread } from "./support/actorThread"

async function seedCalls(fixture) {
	const { scope, threadPath } = await seedActorThread(fixture)
	const { teacher, parent } = fixture.actors
	const recordedCall = await seedFinishedCall(scope, {
		callerId: teacher.id,
		calleeId: parent.id,
		durationSec: 1,
		samples: new Int16Array(8),
	})
	const connectedCall = await createConnectedCall({ teacher, parent, scope })
	return {
		threadPath,
		connectedPath: `${threadPath}/callLogs/${connectedCall.id}`,
		recordedPath: `${threadPath}/callLogs/${recordedCall.id}`,
		fileId: recordedCall.recordings[0].fileId,
	}
}

function writeSignal(db, callPath, userId, overrides = {}) {
	return setDoc(doc(db, callPath, "signals", userId), { sdp: "v=0", candidates: [], ...overrides })
}

function createTrack(db, callPath, userId) {
	const recordingId = randomUUID()
	return setDoc(doc(db, callPath, "recordingTracks", `${recordingId}_${userId}`), {
		recordingId,
		userId,
		fileId: "f1",
	})
}

defineAccessTable("calls, signals and recordings", seedCalls, [
	[
		"get the parent's active call",
		["parent"],
		({ db, actors }) => getDoc(doc(db, "activeCalls", actors.parent.id)),
	],
	["write one's own active call", NOBODY, ({ db, actor }) => setDoc(doc(db, "activeCalls", actor.id), {})],
	[
		"list call logs",
		PARTICIPANTS,
		({ db, threadPath }) =>
			getDocs(query(collection(db, threadPath, "callLogs"), orderBy("startedAt", "desc"), limit(10))),
	],
	[
		"update a call log",
		NOBODY,
		({ db, connectedPath }) => updateDoc(doc(db, connectedPath), { status: "ended" }),
	],
	[
		"get a signal",
		PARTICIPANTS,
		({ db, connectedPath, actors }) => getDoc(doc(db, connectedPath, "signals", actors.parent.id)),
	],
	[
		"write one's own signal",
		PARTICIPANTS,
		({ db, connectedPath, actor }) => writeSignal(db, connectedPath, actor.id),
	],
	[
		"write the parent's signal",
		["parent"],
		({ db, connectedPath, actors }) => writeSignal(db, connectedPath, actors.parent.id),
	],
	[
		"write a signal with an unknown key",
		NOBODY,
		({ db, connectedPath, actor }) => writeSignal(db, connectedPath, actor.id, { type: "offer" }),
	],
	[
		"write a signal after the call",
		NOBODY,
		({ db, recordedPath, actor }) => writeSignal(db, recordedPath, actor.id),
	],
	[
		"create one's own track",
		PARTICIPANTS,
		({ db, recordedPath, actor }) => createTrack(db, recordedPath, actor.id),
	],
	[
		"create the parent's track",
		["parent"],
		({ db, recordedPath, actors }) => createTrack(db, recordedPath, actors.parent.id),
	],
	[
		"create a track of an unrecorded call",
		NOBODY,
		({ db, connectedPath, actor }) => createTrack(db, connectedPath, actor.id),
	],
	[
		"get a track",
		PARTICIPANTS,
		({ db, recordedPath }) => getDoc(doc(db, recordedPath, "recordingTracks/t1")),
	],
	["get a recording's file", PARTICIPANTS, ({ db, fileId }) => getDoc(doc(db, "mediaFiles", fileId))],
	[
		"get a recording's audio",
		PARTICIPANTS,
		({ db, fileId }) => getDoc(doc(db, "mediaFiles", fileId, "chunks/0")),
	],
])

async function seedArchivedCalls(fixture) {
	const calls = await seedCalls(fixture)
	await markClassArchived(fixture.classId)
	return calls
}

defineAccessTable("calls in an archived class", seedArchivedCalls, [
	["write a signal", NOBODY, ({ db, connectedPath, actor }) => writeSignal(db, connectedPath, actor.id)],
	["create a track", NOBODY, ({ db, recordedPath, actor }) => createTrack(db, recordedPath, actor.id)],
])
