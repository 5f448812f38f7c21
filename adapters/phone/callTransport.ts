import type { CallTransport } from "../callTransport"
import type { Backend } from "../dependencies"
import { WebRtcCallTransport } from "../webrtc/webRtcCallTransport"
import { phoneDeviceFiles } from "./deviceFiles"
import { phoneWebRtcPlatform } from "./webRtcPlatform"

export function createPhoneCallTransport({ firestore }: Backend): CallTransport {
	return new WebRtcCallTransport(firestore, phoneDeviceFiles, phoneWebRtcPlatform)
}
