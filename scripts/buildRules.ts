import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs"

// The rules language has no imports, so the files in rules/ are joined into the one that Firebase reads.
const sections = readdirSync("rules")
	.sort()
	.map((fileName) => readFileSync(`rules/${fileName}`, "utf8"))
const body = sections.join("\n").replace(/^(?=.)/gm, "\t\t")
const rules = `rules_version = '2';\n\nservice cloud.firestore {\n\tmatch /databases/{database}/documents {\n${body}\t}\n}\n`

// A running emulator reloads the file on every write.
if (!existsSync("firestore.rules") || readFileSync("firestore.rules", "utf8") !== rules)
	writeFileSync("firestore.rules", rules)
