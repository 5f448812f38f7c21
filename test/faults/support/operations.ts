import { range } from "es-toolkit"
import fc from "fast-check"
import { buildSubmission } from "../../../dev/seed/builders/correspondence"
import { buildAwardRequest } from "../../../dev/seed/builders/points"
import { CHUNK_SIZE_BYTES } from "../../../domain/media/mediaFile"
import { photoUploadWrite } from "../../../services/albums/outboxWrites"
import { sendMessageWrite } from "../../../services/chat/outboxWrites"
import { noteWrite } from "../../../services/notes/outboxWrites"
import { awardPointsWrite } from "../../../services/points/outboxWrites"
import { recordWrite } from "../../../services/records/outboxWrites"
import { FAULTS } from "./faultyNetwork"

/** An operation's later requests are all delivered, which bounds the run. */
const MAX_FAULTY_REQUEST_COUNT = 24
/** Four requests for each of a photo's two files, and two for its document. */
const UPLOAD_REQUEST_COUNT = 10
export const AWARD_AMOUNT = 2

/** Each round of operations is a permutation of this list. */
const ROUND_KINDS = Object.entries({
	message: 5,
	photoMessage: 1,
	award: 5,
	note: 4,
	submission: 3,
	albumPhoto: 1,
	videoRecord: 1,
}).flatMap(([kind, count]) => Array(count).fill(kind))

function buildMessage({ thread }, id, photo) {
	return { ...thread, messageId: id, text: photo ? "" : "Hello", photo }
}

function buildObservation({ classId }, fields) {
	const defaults = { text: "Counts to 100.", date: "2027-01-05", shared: false, sharedAt: null }
	return { classId, observation: { ...defaults, createdAt: Date.now(), ...fields } }
}

function buildPhotoFile(id) {
	return { content: Buffer.from(id) }
}

/** A kind without `write` is sent online through `useOperation`. */
export const OPERATION_DEFINITIONS = {
	message: { write: sendMessageWrite, buildPayload: buildMessage },
	photoMessage: { write: sendMessageWrite, buildFile: buildPhotoFile, buildPayload: buildMessage },
	award: {
		write: awardPointsWrite,
		buildPayload: ({ classId, student }, awardId) =>
			buildAwardRequest(classId, { awardId, studentIds: [student.id], amount: AWARD_AMOUNT }),
	},
	note: {
		write: noteWrite,
		buildPayload: (fixture, id) =>
			buildObservation(fixture, { id, studentId: fixture.student.id, area: "Math", photo: null }),
	},
	submission: {
		buildPayload: ({ classId, form, student }, revisionId) => ({
			...buildSubmission(form, { values: ["Yes"] }),
			classId,
			correspondenceId: form.id,
			studentId: student.id,
			revisionId,
		}),
	},
	albumPhoto: {
		write: photoUploadWrite,
		buildFile: buildPhotoFile,
		buildPayload: ({ classId, albumId }, id, attachment) => ({
			id,
			classId,
			albumId,
			batchId: id,
			sortKey: Date.now(),
			attachment,
		}),
	},
	videoRecord: {
		write: recordWrite,
		buildFile: (id) => ({
			kind: "video",
			name: "Recital.mp4",
			mime: "video/mp4",
			durationSec: 5,
			content: Buffer.alloc(2 * CHUNK_SIZE_BYTES + 1, id),
		}),
		buildPayload: (fixture, id, attachment) =>
			buildObservation(fixture, { id, studentIds: [fixture.student.id], kind: "video", attachment }),
	},
}

/** A short random run rarely makes a stalled request race with its retry at each step of an upload. */
const UPLOAD_RACES = range(UPLOAD_REQUEST_COUNT).map((requestIndex) => ({
	kind: "albumPhoto",
	faultNames: [...Array(requestIndex).fill(null), "stallUntilRetry"],
}))

/** Each operation has a `kind` and `faultNames`, in which about one request in four has a fault. */
export function generateOperations(operationCount, seed) {
	const faultName = fc.oneof(
		{ weight: 3, arbitrary: fc.constant(null) },
		{ weight: 1, arbitrary: fc.constantFrom(...Object.keys(FAULTS)) },
	)
	const faultPlan = fc.array(faultName, {
		minLength: MAX_FAULTY_REQUEST_COUNT,
		maxLength: MAX_FAULTY_REQUEST_COUNT,
	})
	const round = fc.shuffledSubarray(ROUND_KINDS, { minLength: ROUND_KINDS.length })
	const kinds = fc.sample(round, { seed, numRuns: Math.ceil(operationCount / ROUND_KINDS.length) }).flat()
	const randomOperations = fc
		.sample(faultPlan, { seed, numRuns: operationCount, unbiased: true })
		.map((faultNames, index) => ({ kind: kinds[index], faultNames }))
	return [...randomOperations, ...UPLOAD_RACES]
}
