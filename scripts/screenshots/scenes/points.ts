import type { Scene } from "../scene"

export const pointScenes: Scene[] = []
