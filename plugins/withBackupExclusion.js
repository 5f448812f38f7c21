const {
	AndroidConfig,
	CodeGenerator,
	withAndroidManifest,
	withAppDelegate,
	withDangerousMod,
	withPlugins,
	XML,
} = require("expo/config-plugins")
const path = require("node:path")

const RULES_RESOURCE_NAME = "data_extraction_rules"
const ANDROID_STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"]

// Documents holds the unsent uploads. AsyncStorage excludes its own directory, and iOS backs up no cache.
const DOCUMENTS_EXCLUSION_SWIFT = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsResourceValues = URLResourceValues()
    documentsResourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsResourceValues)`

function withDocumentsExclusion(config) {
	return withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			tag: "backup-exclusion",
			src: modConfig.modResults.contents,
			newSrc: DOCUMENTS_EXCLUSION_SWIFT,
			anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
			offset: 0,
			comment: "//",
		}).contents
		return modConfig
	})
}

async function writeExtractionRules(modConfig) {
	const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot)
	const exclusions = { exclude: ANDROID_STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) }
	await XML.writeXMLAsync({
		path: path.join(resourceDirectory, "xml", `${RULES_RESOURCE_NAME}.xml`),
		xml: { "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions } },
	})
	return modConfig
}

/** From Android 12, `allowBackup: false` no longer prevents a device-to-device transfer. */
function withExtractionRules(config) {
	return withAndroidManifest(withDangerousMod(config, ["android", writeExtractionRules]), (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
		application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`
		return modConfig
	})
}

/** Keeps the app's data out of system backups, where neither signing out nor a purge would delete it. */
module.exports = function withBackupExclusion(config) {
	return withPlugins(config, [withDocumentsExclusion, withExtractionRules])
}
