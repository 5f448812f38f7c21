import type { Scene } from "../scene"

export const recordScenes: Scene[] = []
