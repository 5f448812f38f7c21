import type { Scene } from "../scene"

export const educationScenes: Scene[] = []
