export type DeviceAudio = object
