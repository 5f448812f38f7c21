import { compact } from "es-toolkit/array/compact"
import Constants from "expo-constants"
import { manufacturer, modelName, osName, osVersion } from "expo-device"

export interface DiagnosticEntry {
	label: string
	value: string
}

/** The values that this platform reports. The device's name is left out, because it often names its owner. */
export function readDeviceDiagnostics(): DiagnosticEntry[] {
	const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions()
	return [
		{ label: "App version", value: Constants.expoConfig?.version ?? "" },
		{ label: "Device", value: compact([manufacturer, modelName]).join(" ") },
		{ label: "System", value: compact([osName, osVersion]).join(" ") },
		{ label: "Language", value: locale },
		{ label: "Time zone", value: timeZone },
	].filter(({ value }) => value !== "")
}
