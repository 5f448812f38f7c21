import type { Scene } from "../scene"

export const classScenes: Scene[] = []
