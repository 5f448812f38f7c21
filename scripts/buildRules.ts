import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { joinRuleSections } from "./joinRuleSections"

const sections = readdirSync("rules")
	.sort()
	.map((fileName) => readFileSync(`rules/${fileName}`, "utf8"))
const rules = joinRuleSections(sections)

// A running emulator reloads the file on every write.
if (!existsSync("firestore.rules") || readFileSync("firestore.rules", "utf8") !== rules)
	writeFileSync("firestore.rules", rules)
