import type { Scene } from "../scene"

export const authScenes: Scene[] = []
