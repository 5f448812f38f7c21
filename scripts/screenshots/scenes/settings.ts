import type { Scene } from "../scene"

export const settingsScenes: Scene[] = []
