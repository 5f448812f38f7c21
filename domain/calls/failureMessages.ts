export const callFailureMessages = {
	"already-in-call": "You're already on another call. End it and try again.",
	"microphone-unavailable":
		"The microphone can't be used right now. Close other apps that use it and try again.",
}
