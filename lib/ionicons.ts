import createIconSet from "@expo/vector-icons/createIconSet"
import glyphMap from "../assets/ionicons/glyphMap.json"
import fontAssetId from "../assets/ionicons/subset.ttf"

export const Ionicons = createIconSet(glyphMap, "ionicons", fontAssetId)
