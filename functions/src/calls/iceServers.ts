import { iceServerListSchema, type IceServer } from "../../../domain/calls/callRequests"

/** The operator's STUN and TURN servers. They are a server setting, so that no app bundle holds a credential. */
export function readIceServers(): IceServer[] {
	try {
		return iceServerListSchema.parse(JSON.parse(process.env.CALL_ICE_SERVERS || "[]"))
	} catch (error) {
		throw new Error("environment variable CALL_ICE_SERVERS is not a JSON array of RTCIceServer objects", {
			cause: error,
		})
	}
}
