import type glyphMap from "../assets/ionicons/glyphMap.json"

/** The bundled subset of Ionicons. After using a new name, run `npm run generate:icon-font`. */
export type IconName = keyof typeof glyphMap
