// Asset paths and config plugins apply to native builds, which are made from the repository root.
const { name, slug, scheme, version, orientation, ios, android } = require("../app.json").expo

module.exports = {
	expo: {
		name,
		slug,
		scheme,
		version,
		orientation,
		ios,
		android: { package: android.package },
		platforms: ["ios", "android", "web"],
	},
}
