import type { Scene } from "../scene"

export const albumScenes: Scene[] = []
