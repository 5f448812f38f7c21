import type { Scene } from "../scene"

export const rosterScenes: Scene[] = []
