export const classFailureMessages = {
	"invite-code-not-found": "Code not found",
	"invite-code-expired": "This code has expired. Ask the teacher for a new one.",
	"invite-rate-limited":
		"That's 10 wrong codes in an hour. Check the code with the teacher and try again later.",
	"roster-changed": "The class list has just changed. Go back and pick your child again.",
	"account-blocked": "You can't join this class. Please talk to the teacher.",
}
