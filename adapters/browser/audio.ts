import type { DeviceAudio } from "../audio"

export const browserAudio: DeviceAudio = {}
