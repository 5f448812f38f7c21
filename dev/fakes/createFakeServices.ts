import type { Backend, DeviceAdapters, ServiceAdapters } from "../../adapters/dependencies"
import type { MediaStore } from "../../adapters/mediaStore"
import { createFakeAdSlot } from "./fakeAdSlot"
import { FakeCallTransport } from "./fakeCallTransport"
import { FakeMediaStore } from "./fakeMediaStore"
import { FakePushGateway } from "./fakePushGateway"

export function createFakeServices(
	{ deviceFiles }: Backend & DeviceAdapters,
	seededMediaStore?: MediaStore,
): Omit<ServiceAdapters, "oauthClient"> {
	return {
		mediaStore: new FakeMediaStore(deviceFiles, seededMediaStore),
		pushGateway: new FakePushGateway(),
		callTransport: new FakeCallTransport(deviceFiles),
		adSlot: createFakeAdSlot(),
	}
}
