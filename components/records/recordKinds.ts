import type { RecordKind } from "../../domain/records/classRecord"
import type { IconName } from "../../helpers/iconName"
import type { Tone } from "../../helpers/theme"

export const RECORD_KINDS: Record<RecordKind, { label: string; icon: IconName; tone: Tone }> = {
	photo: { label: "Photo", icon: "camera", tone: "blue" },
	video: { label: "Video", icon: "videocam", tone: "primary" },
	audio: { label: "Audio", icon: "mic", tone: "warning" },
	note: { label: "Note", icon: "create", tone: "success" },
}
