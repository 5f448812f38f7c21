const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require("expo/config-plugins")

// Neither the WebRTC library nor react-native-background-actions has a config plugin of its own.
const SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask"

const ANDROID_PERMISSIONS = [
	"android.permission.ACCESS_NETWORK_STATE",
	"android.permission.FOREGROUND_SERVICE",
	"android.permission.FOREGROUND_SERVICE_MICROPHONE",
	"android.permission.MODIFY_AUDIO_SETTINGS",
	"android.permission.RECORD_AUDIO",
	"android.permission.WAKE_LOCK",
]

function withForegroundService(config) {
	return withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
		const otherServices = (application.service ?? []).filter(
			(service) => service.$["android:name"] !== SERVICE_NAME,
		)
		const attributes = {
			"android:name": SERVICE_NAME,
			"android:exported": "false",
			"android:foregroundServiceType": "microphone",
			"android:stopWithTask": "true",
		}
		application.service = [...otherServices, { $: attributes }]
		return modConfig
	})
}

function withBackgroundAudio(config) {
	return withInfoPlist(config, (modConfig) => {
		const modes = modConfig.modResults.UIBackgroundModes ?? []
		modConfig.modResults.UIBackgroundModes = [...new Set([...modes, "audio"])]
		return modConfig
	})
}

/** Lets a voice call use the microphone, choose its audio output and continue in the background. */
module.exports = function withVoiceCalls(config) {
	return withPlugins(config, [
		[AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
		withForegroundService,
		withBackgroundAudio,
	])
}
