import type { Scene } from "../scene"

export const reportScenes: Scene[] = []
