export type PermissionName = "camera" | "microphone" | "notifications" | "photoLibrary"
export type PermissionStatus = "granted" | "denied" | "undetermined"

export interface Permissions {
	getStatus: (name: PermissionName) => Promise<PermissionStatus>
	/** Shows the system prompt if the system still allows one. Resolves with whether access is granted. */
	requestAccess: (name: PermissionName) => Promise<boolean>
	/** Null where an app cannot open the settings, as in a browser. */
	openSettings: ((name: PermissionName) => Promise<void>) | null
}
