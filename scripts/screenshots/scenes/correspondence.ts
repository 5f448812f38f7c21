import type { Scene } from "../scene"

export const correspondenceScenes: Scene[] = []
