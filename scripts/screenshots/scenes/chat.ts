import type { Scene } from "../scene"

export const chatScenes: Scene[] = []
