export const correspondenceFailureMessages = {
	"form-closed": "This form is closed.",
	"form-not-open-yet": "Applications aren't open yet. Your answers are kept on this device.",
	"form-already-published": "This form is already published. To change its questions, duplicate it.",
	"form-has-responses": "This form has answers, so it can't be deleted. You can close it.",
	"due-date-passed": "Choose a due date in the future",
	"signature-required": "Please sign before you submit",
	"slot-taken": "Slot just taken, choose another",
	"slot-passed": "This time has passed, choose another",
	"slots-overlap": "Some of these times overlap. Remove one of each pair.",
	"course-full": "This class just filled up, choose another",
	"replacement-unconfirmed":
		"Your child already has an answer. You can replace it once the teacher confirms that you're their parent.",
	"response-replaced": "This answer has been replaced, so it can't be withdrawn.",
}
