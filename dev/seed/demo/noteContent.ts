/** Notes that suit any student, by subject. The demo shares some of the `praise` and none of the `concerns`. */
export const NOTE_TEXTS = [
	{
		area: "Reading",
		praise: [
			"Used a different voice for each character in today's read-aloud.",
			"Finished a first chapter book and asked for the next in the series.",
			"Worked out what “reluctant” means from the sentence around it.",
			"Predicted the ending and pointed to two clues in the text.",
			"Went back and self-corrected without a prompt, three times on one page.",
			"Used the index to find a fact about otters, then showed a partner how.",
			"Read for the whole twenty minutes without looking up.",
		],
		concerns: [
			"Reads quickly but skips punctuation. Try echo reading this week.",
			"Guesses long words from the first syllable. Practice chunking.",
			"Retells every detail but can't pick out the main idea yet.",
			"Keeps choosing books that are too hard. Offer three from the green shelf.",
			"78 words a minute, up from 64. Comprehension questions still shaky.",
		],
	},
	{
		area: "Math",
		praise: [
			"Explained why 6 × 4 and 4 × 6 are the same, using an array.",
			"Knows the 3 and 4 times tables in any order now.",
			"Checked a subtraction by adding back, and caught a slip.",
			"Drew a bar model for the two-step problem without being asked.",
			"Tells the time to five minutes on the wall clock.",
			"Found all six ways to make 50 cents and put them in a table.",
			"Estimated first, so noticed that the answer was ten times too big.",
		],
		concerns: [
			"Takes the smaller digit from the larger when regrouping. Back to base-ten blocks.",
			"Still counts on fingers for bonds to 20. Add to the morning group.",
			"Confident with sums but freezes on word problems. Read them aloud together.",
			"Measures from the end of the ruler instead of from zero.",
			"Rushes to finish first; 4 of 10 wrong from copying errors.",
		],
	},
	{
		area: "Writing",
		praise: [
			"Opened the story with dialogue, and punctuated it correctly.",
			"Wrote a full page with paragraphs for the first time.",
			"Swapped “went” for “crept” and “stomped” when editing.",
			"Gave three reasons and a conclusion in the letter to the principal.",
			"Handwriting is sitting on the line, with even spaces.",
			"Volunteered to read a winter poem to the class.",
			"All ten spelling words right, and used two of them in a story.",
		],
		concerns: [
			"Lots of ideas out loud, two lines on paper. Try a story map first.",
			"Joins everything with “and then”. Model some other openers.",
			"Mixes up there and their. Add to the personal word list.",
			"Grips the pencil tightly and tires quickly. Try the triangular grip.",
			"Switches between past and present tense halfway through.",
		],
	},
	{
		area: "Social skills",
		praise: [
			"Invited a classmate who was alone to join the game at recess.",
			"Made sure that everyone in the group had a turn to speak.",
			"Lost the class quiz and congratulated the other team.",
			"Owned up to the spilled paint and cleaned it without being asked.",
			"Asked for help instead of giving up. A real step forward.",
			"Settled an argument over the swings by suggesting a timer.",
			"Showed our visitor around the classroom with great care.",
		],
		concerns: [
			"Very quiet in group work this week. Try a pair before a four.",
			"Calls out when excited. We agreed on a hand signal.",
			"Upset after recess and didn't want to say why. Check in tomorrow.",
			"Finds it hard to stop one task and start the next. Give a two-minute warning.",
			"Takes over in group tasks. Give the recorder's role next time.",
		],
	},
	{
		area: "Science",
		praise: [
			"Noticed that our ramp test wasn't fair, and said how to fix it.",
			"Labeled the bean plant diagram accurately, roots and all.",
			"Sorted the materials by whether a magnet attracts them, and explained the rule.",
			"Asked why the shadow moves, then designed a way to track it.",
			"Kept the weather chart every day for two weeks.",
			"Changed a prediction after seeing the results, and said why.",
			"Used “evaporate” correctly to explain where the puddle went.",
		],
		concerns: [
			"Enjoys the experiment but doesn't record results. Give a ready-made table.",
			"Thinks that heavy things always sink. Revisit with the clay boats.",
			"Missed the magnets lesson. Catch up on Friday.",
			"Confuses melting and dissolving.",
			"Needs help reading the scale on the thermometer.",
		],
	},
]

/** `schoolDayIndex` counts school days back from today. */
export const MINJUN_NOTES = [
	{
		schoolDayIndex: 0,
		area: "Reading",
		shared: true,
		text: "Read a full page aloud without stopping, and retold it in his own words.",
	},
	{
		schoolDayIndex: 2,
		area: "Math",
		shared: false,
		text: "Mixes up thirds and quarters. Try the fraction strips on Thursday.",
	},
	{
		schoolDayIndex: 7,
		area: "Social skills",
		shared: true,
		text: "Stayed behind to help a classmate find a lost glove, and missed half of recess without a word.",
	},
	{
		schoolDayIndex: 13,
		area: "Writing",
		shared: true,
		text: "His robot story has a beginning, a problem and a real ending. He was proud to read it out.",
	},
	{
		schoolDayIndex: 22,
		area: "Science",
		shared: true,
		text: "Asked whether plants can grow upside down, so we are trying it with a bean.",
	},
	{
		schoolDayIndex: 31,
		area: "Reading",
		shared: true,
		text: "Moved up to the blue shelf. Ten minutes a night at home is clearly helping.",
	},
	{
		schoolDayIndex: 44,
		area: "Math",
		shared: true,
		text: "Adds three-digit numbers with regrouping, and can explain each step.",
	},
	{
		schoolDayIndex: 57,
		area: "Reading",
		shared: false,
		text: "Nervous about reading aloud and loses his place. Let him rehearse the page first.",
	},
]
