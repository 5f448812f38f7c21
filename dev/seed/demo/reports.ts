import { seedTermComment } from "../builders/reports"
import { getDemoInstant, mainDemoClass } from "../demoSchool"

const SHARED_STUDENT_IDS = ["amara", "ben", "chloe", "elif", "jiwoo", "kehinde", "minjun"]

const COMMENTS = {
	amara:
		"Amara leads group work fairly and makes sure everyone has a turn. Her stories now have a clear beginning, middle and end.",
	ben: "Ben has settled well since the autumn. He is quick with mental math and is learning to show his working on paper.",
	chloe:
		"Chloe reads widely and brings new words into her writing. Next term we will work on checking her answers in math.",
	daniel:
		"Daniel asks careful questions in science and tests his ideas. He finishes more when a task is split into short steps.",
	elif: "Elif speaks up far more than she did at the start of term. Her weather diary was neat, complete and full of detail.",
	farah:
		"Farah joined in from her first week and has made good friends. Ten minutes of reading aloud each day will help her fluency.",
	hana: "Hana is a patient partner who explains without giving the answer away. She knows her times tables up to eight.",
	isaac:
		"Isaac's handwriting has become even and easy to read. He enjoys building things and is proud to present them.",
	jiwoo:
		"Jiwoo wrote a lovely poem in Korean and English, and taught the class to say 첫눈, the first snow. She is ready for longer books.",
	kehinde:
		"Kehinde works steadily and rarely needs a reminder. She found fractions hard at first and kept going until they made sense.",
	leo: "Leo brings energy to every lesson and shines in PE. We are practicing listening to the whole instruction before starting.",
	minjun:
		"Minjun has had a strong term. He now reads a full page aloud with confidence and retells it in his own words. He is a generous teammate. Next term we will keep practicing fractions.",
	mateo:
		"Mateo has a fine ear for rhythm and helped lead our winter song. His spelling improves each week that he practices.",
	noah: "Noah thinks before he speaks and gives reasons for his answers. I would love to hear from him more in class discussions.",
	olivia:
		"Olivia notices when someone is left out and invites them in. She measures accurately and records her results clearly.",
	priya:
		"Priya enjoys a hard problem and often finds a second way to solve it. She is learning that a first draft can be untidy.",
	quinn:
		"Quinn's drawings are full of careful observation. Homework has come in on time every week since November.",
	rafael:
		"Rafael has moved up two reading levels this term. He is at his best when he can talk an idea through before writing.",
	seoyeon:
		"Seoyeon is organized and dependable, and ran our class library well. Her next step is adding dialogue to her stories.",
}

export async function seedDemoReports(nowMs: number): Promise<void> {
	const editedAt = getDemoInstant(nowMs, -1, "16:20")
	await Promise.all(
		Object.entries(COMMENTS).map(([studentId, text]) =>
			seedTermComment(mainDemoClass.id, {
				studentId,
				text,
				editedAt,
				shared: SHARED_STUDENT_IDS.includes(studentId),
			}),
		),
	)
}
