import type { IconName } from "../../helpers/iconName"
import type { Tone } from "../../helpers/theme"

interface DataHandlingTopic {
	icon: IconName
	tone: Tone
	title: string
	paragraphs: string[]
}

export const DATA_HANDLING_TOPICS: DataHandlingTopic[] = [
	{
		icon: "file-tray-full",
		tone: "violet",
		title: "What we keep",
		paragraphs: [
			"Your name, your photo if you add one, the account you sign in with, and what you write, sign or upload. We never see your password or ask for your phone number.",
			"For each child: the name and number on the class roster, and the notes, points, photos and records that the teacher adds.",
		],
	},
	{
		icon: "eye",
		tone: "blue",
		title: "Who sees it",
		paragraphs: [
			"Notices, forms and album photos are seen by the teacher and the parents who joined that class.",
			"Your answers and signature are seen by you and the teacher. So are your chats.",
			"A child's notes, points and records stay with the teacher. Only what the teacher shares reaches that child's parents, once the teacher has confirmed who they are.",
			"If a class gets a new teacher, they see its answers, notes, points and records, but never earlier chats or call recordings.",
		],
	},
	{
		icon: "call",
		tone: "success",
		title: "Calls",
		paragraphs: [
			"Calls go through the app, so nobody sees a phone number. A call is recorded only if one of you turns recording on, and you are both told.",
		],
	},
	{
		icon: "megaphone",
		tone: "warning",
		title: "Ads",
		paragraphs: [
			"Ads appear only in Education info. Advertisers learn how often an ad was seen or tapped, never by whom, and nothing about your child.",
		],
	},
	{
		icon: "phone-portrait",
		tone: "neutral",
		title: "Where it's stored",
		paragraphs: [
			"Your data is stored with Google Firebase and encrypted on the way there. Photos and files have no public link.",
			"This device keeps a copy of what you've opened, so you can read it offline. Signing out removes that copy.",
			"Bellpost asks for the camera, microphone, photos or notifications only when a feature needs them. Saying no turns off just that feature.",
		],
	},
	{
		icon: "trash",
		tone: "primary",
		title: "Deleting your data",
		paragraphs: [
			"Choose “Delete my data” in Settings. You're signed out and your content is hidden at once, then erased within 30 days.",
			"A parent's chats, answers and signatures go with the account, so their consent no longer counts. The teacher's notes, points and records for the child stay with the class.",
			"A teacher's chats and archived classes go with the account. A class they transferred stays with its new teacher.",
			"To have a child's notes, points and records erased, ask the teacher. Album photos and records of several children stay until the teacher deletes them.",
		],
	},
]
