import type { Scene } from "../scene"

export const operatorScenes: Scene[] = []
