import type { SceneName } from "../illustrations/schoolScenes"

export interface DemoNotice {
	id: string
	dayOffset: number
	title: string
	body: string
	/** Parent accounts, counted from the end of the roster, that have not read the notice. */
	unreadCount?: number
	isPinned?: boolean
	isEdited?: boolean
	pdf?: [title: string, ...lines: string[]]
	photos?: [name: string, scene: SceneName][]
}

export const mainClassNotices: DemoNotice[] = [
	{
		id: "museum-packing",
		dayOffset: -1,
		unreadCount: 3,
		isPinned: true,
		title: "What to pack for the museum trip",
		body: "We leave at 9:00 sharp. Please send a packed lunch, a water bottle and a warm coat.\n\nNo money or electronics, please. We'll be back by 2:30 for the usual pick-up.\n\nThe museum's map is at https://example.org/museum",
		pdf: [
			"Trip schedule",
			"9:00  Bus leaves school",
			"9:45  Planetarium show",
			"11:00  Hands-on lab",
			"12:00  Lunch",
			"14:30  Back at school",
		],
		photos: [["Planet hall", "museum"]],
	},
	{
		id: "library-day",
		dayOffset: -2,
		unreadCount: 1,
		title: "Library day moves",
		body: "From next week, library day is Wednesday. Books borrowed last month are due back then.",
	},
	{
		id: "new-units",
		dayOffset: -4,
		isEdited: true,
		title: "What's coming up",
		body: "This month we start fractions, the water cycle and our first chapter book.\n\nTo help at home, let your child cut the pizza or measure the flour, and ask what they notice.",
	},
	{
		id: "art-wall",
		dayOffset: -9,
		unreadCount: 2,
		title: "Our paintings are up",
		body: "The children's landscapes now hang outside Room 12. Do come and look at pick-up time.",
		photos: [
			["At the easels", "art"],
			["Our classroom", "classroom"],
		],
	},
	{
		id: "colds",
		dayOffset: -24,
		title: "Colds are going around",
		body: "Five children were away this week. Please keep your child at home until 24 hours after a fever ends, and send me a message before 8:30.",
	},
	{
		id: "reading-log",
		dayOffset: -38,
		unreadCount: 1,
		title: "Twenty-night reading challenge",
		body: "Read for 15 minutes, then color a star. Comics count, and so do books in your home language.",
		pdf: [
			"Reading log",
			"Name:",
			"Each night, write the date, the book and the minutes that you read.",
			"Bring this back after twenty nights.",
		],
	},
	{
		id: "times-tables",
		dayOffset: -52,
		title: "Times tables: 3, 4 and 6",
		body: "Five minutes a day does more than an hour on Sunday. We have a short, friendly quiz each Friday.",
	},
	{
		id: "sports-thanks",
		dayOffset: -74,
		title: "Thank you for sports day",
		body: "We came second in the relay and first in cheering. Thank you to everyone who poured water and found lost shoes.",
		photos: [["The relay team", "field"]],
	},
	{
		id: "pickup-gate",
		dayOffset: -96,
		unreadCount: 1,
		title: "Pick-up moves to the east gate",
		body: "The main gate is being repaved for two weeks. Please wait by the bike racks and keep the bus lane clear.",
	},
	{
		id: "nut-free",
		dayOffset: -121,
		title: "We are a nut-free classroom",
		body: "Please check snack labels for peanuts and tree nuts. Fruit, rice crackers and cheese are all good choices.",
	},
	{
		id: "garden-clothes",
		dayOffset: -143,
		title: "Old clothes for garden day",
		body: "We're planting our class bed, and we will get muddy. Boots and a spare pair of socks will help.",
	},
	{
		id: "welcome",
		dayOffset: -170,
		title: "Welcome to Class 3-2",
		body: "I'm so glad to be your child's teacher this year. Notices, forms and photos will all be here, and you can reach me in Chat.",
		pdf: [
			"Supply list",
			"4 lined notebooks",
			"12 pencils and 2 erasers",
			"Colored pencils",
			"Glue stick and safety scissors",
			"Indoor shoes, with a name label",
		],
	},
]

export const secondClassNotices: DemoNotice[] = [
	{
		id: "show-and-tell",
		dayOffset: -2,
		unreadCount: 2,
		title: "Show and tell",
		body: "This week's letter is M. Please help your child find one small thing that starts with it.",
	},
	{
		id: "sight-words",
		dayOffset: -16,
		title: "Ten new sight words",
		body: "Stick the list on the fridge and look for the words together at story time.",
		pdf: ["Sight words", "said, have, like, come, some", "were, there, little, when, what"],
	},
	{
		id: "reading-corner",
		dayOffset: -58,
		unreadCount: 1,
		title: "Our new reading corner",
		body: "Thank you for the cushions and picture books. It's already the busiest spot in the room.",
		photos: [["Reading corner", "library"]],
	},
	{
		id: "spare-clothes",
		dayOffset: -112,
		title: "Spare clothes, please",
		body: "Puddles happen. Please send socks and trousers in a named bag to keep in the cubby.",
	},
	{
		id: "welcome",
		dayOffset: -170,
		title: "Welcome to first grade",
		body: "Doors open at 8:30. A quick, cheerful goodbye at the gate makes the first days easier.",
	},
]
