/** `time` is a day offset with a clock time, or a number of minutes before now. */
export type DemoLine = [
	sender: "teacher" | "parent",
	time: [dayOffset: number, clockTime: string] | number,
	text: string,
]

interface DemoConversation {
	parentName: string
	studentId: string
	/** How many of the last lines their recipient has not read. */
	unreadCount: number
	lines: DemoLine[]
}

/** In place of a line's text, sends VOLCANO_SVG as a photo. */
export const PHOTO_MARKER = "[photo]"

export const VOLCANO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
<rect width="400" height="300" fill="#FDF1DC"/><rect x="250" y="24" width="120" height="110" rx="6" fill="#BFE3F7" stroke="#fff" stroke-width="8"/>
<rect y="220" width="400" height="80" fill="#C99662"/><ellipse cx="185" cy="244" rx="140" ry="24" fill="#7DB46C"/>
<path d="M70 242 L158 112 H212 L300 242 Q185 268 70 242" fill="#7A5240"/><path d="M212 112 L300 242 Q262 251 226 254 Z" fill="#654232"/>
<path d="M158 112 H212 L232 146 Q222 176 208 150 Q200 214 184 158 Q170 186 160 148 Q144 162 140 140 Z" fill="#F2622E"/>
<g fill="#FF9540"><circle cx="170" cy="102" r="17"/><circle cx="198" cy="98" r="21"/><circle cx="180" cy="72" r="12"/><circle cx="208" cy="58" r="7"/></g></svg>`

export const DEMO_CONVERSATIONS: DemoConversation[] = [
	{
		parentName: "Sora Kim",
		studentId: "minjun",
		unreadCount: 1,
		lines: [
			[
				"parent",
				[-9, "08:05"],
				"Good morning! Minjun left his glasses at home. May I drop them at the office?",
			],
			["teacher", [-9, "08:34"], "Of course. I'll move him to the front until they arrive."],
			["teacher", [-4, "15:20"], "Here is the experiment he asked about: https://example.org/volcano"],
			["parent", [-3, "18:12"], PHOTO_MARKER],
			["parent", [-3, "18:13"], "It worked! The kitchen may never recover."],
			["teacher", [-1, "14:14"], "Minjun read to the whole class today. He did so well!"],
			["parent", [-1, "18:40"], "He told us all about it at dinner. Thank you for the call!"],
			["teacher", 25, "He can start with the new reading group on Monday."],
		],
	},
	{
		parentName: "Tom Hale",
		studentId: "ben",
		unreadCount: 2,
		lines: [
			["teacher", [-6, "15:45"], "Ben's blue jacket turned up in the gym. It's on his hook."],
			["parent", [-6, "17:02"], "Third time this term. Thanks!"],
			["parent", 9, "Ben has a dentist visit tomorrow at 8:30."],
			["parent", 8, "He should be in by 10. Will he miss the spelling test?"],
		],
	},
	{
		parentName: "이수진",
		studentId: "jiwoo",
		unreadCount: 1,
		lines: [["parent", 47, "선생님, 지우가 감기에 걸려서 내일은 쉬겠습니다."]],
	},
	{
		parentName: "Lina Aziz",
		studentId: "farah",
		unreadCount: 0,
		lines: [
			["parent", [-1, "09:12"], "Hello, I'm Farah's mother. I've just joined."],
			["teacher", [-1, "12:30"], "Welcome! I'll confirm you here once we've met at pick-up."],
		],
	},
	{
		parentName: "Marie Dubois",
		studentId: "chloe",
		unreadCount: 0,
		lines: [
			["parent", [-2, "11:03"], "Chloe's grandmother will pick her up on Fridays from now on."],
			["teacher", [-2, "12:41"], "Noted, thank you. I've told the office."],
		],
	},
	{
		parentName: "Grace Adeyemi",
		studentId: "kehinde",
		unreadCount: 0,
		lines: [
			["teacher", [-5, "16:10"], "Kehinde's library book is due this week."],
			["parent", [-5, "19:25"], "Found it under Taiwo's bed. It's in the bag now."],
		],
	},
	{
		parentName: "Sora Kim",
		studentId: "yuna",
		unreadCount: 0,
		lines: [
			["teacher", [-2, "13:15"], "Yuna lost a tooth at lunch. It's in an envelope in her bag."],
			["parent", [-2, "13:40"], "She'll be thrilled. Thank you!"],
		],
	},
]
