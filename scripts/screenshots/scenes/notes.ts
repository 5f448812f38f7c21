import type { Scene } from "../scene"

export const noteScenes: Scene[] = []
