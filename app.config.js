const { URL } = require("node:url")

/** Adds to app.json the link handling that depends on where the PC build is hosted. */
module.exports = ({ config }) => {
	const webAppUrl = process.env.EXPO_PUBLIC_WEB_APP_URL
	if (!webAppUrl) return config
	const { hostname } = new URL(webAppUrl)
	const invitationFilter = {
		action: "VIEW",
		autoVerify: true,
		category: ["BROWSABLE", "DEFAULT"],
		data: [{ scheme: "https", host: hostname, pathPrefix: "/join" }],
	}
	return {
		...config,
		ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
		android: { ...config.android, intentFilters: [invitationFilter] },
	}
}
