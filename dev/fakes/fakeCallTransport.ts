import type { CallTransport } from "../../adapters/callTransport"
import type { DeviceFiles } from "../../adapters/deviceFiles"

export function createFakeCallTransport(_deviceFiles: DeviceFiles): CallTransport {
	return {}
}
