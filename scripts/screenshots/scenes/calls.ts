import type { Scene } from "../scene"

export const callScenes: Scene[] = []
