import type { Backend, DeviceAdapters, ServiceAdapters } from "../../adapters/dependencies"
import { createFakeAdSlot } from "./fakeAdSlot"
import { createFakeCallTransport } from "./fakeCallTransport"
import { FakeMediaStore } from "./fakeMediaStore"

export function createFakeServices({
	deviceFiles,
}: Backend & DeviceAdapters): Omit<ServiceAdapters, "oauthClient"> {
	return {
		mediaStore: new FakeMediaStore(deviceFiles),
		callTransport: createFakeCallTransport(deviceFiles),
		adSlot: createFakeAdSlot(),
	}
}
