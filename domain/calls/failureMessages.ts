export const callFailureMessages = {
	"already-in-call": "You're already on another call. End it and try again.",
	"microphone-unavailable":
		"The microphone can't be used right now. Close other apps that use it and try again.",
	"call-recording-full": "Recording stopped because it reached 60 minutes or this device ran out of space.",
	"call-recording-failed": "This device couldn't record the other person's voice.",
}
