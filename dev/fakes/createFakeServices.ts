import type { Backend, DeviceAdapters, ServiceAdapters } from "../../adapters/dependencies"
import { createFakeAdSlot } from "./fakeAdSlot"
import { FakeCallTransport } from "./fakeCallTransport"
import { FakeMediaStore } from "./fakeMediaStore"
import { FakePushGateway } from "./fakePushGateway"

export function createFakeServices({
	deviceFiles,
}: Backend & DeviceAdapters): Omit<ServiceAdapters, "oauthClient"> {
	return {
		mediaStore: new FakeMediaStore(deviceFiles),
		pushGateway: new FakePushGateway(),
		callTransport: new FakeCallTransport(deviceFiles),
		adSlot: createFakeAdSlot(),
	}
}
