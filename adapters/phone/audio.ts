import type { DeviceAudio } from "../audio"

export const phoneAudio: DeviceAudio = {}
