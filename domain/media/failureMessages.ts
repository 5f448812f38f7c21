export const mediaFailureMessages = {
	"file-empty": "This file is empty.",
	"file-missing": "This file is no longer on this device. Please add it again.",
	"file-interrupted": "Bellpost kept closing while it prepared this file. Please add it again.",
	"photo-unreadable": "This photo can't be opened. Try a JPEG or PNG copy.",
	"photo-too-large": "Photos can be up to 20 MB.",
	"document-too-large": "Documents can be up to 20 MB.",
	"video-too-large": "Videos can be up to 300 MB.",
	"video-too-long": "Videos can be up to 5 minutes long.",
	"audio-too-large": "Recordings can be up to 300 MB.",
	"audio-too-long": "Recordings can be up to 60 minutes long.",
	"recording-failed": "The microphone couldn't record. Close other apps that use it and try again.",
	"playback-failed": "This recording can't be played on this device.",
}
