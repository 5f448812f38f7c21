export const lifecycleFailureMessages = {
	"student-not-archived": "This student is back on the roster, so nothing was erased.",
	"transfer-code-not-found": "Code not found. It may have been used or cancelled.",
	"transfer-code-expired": "This code has expired. Ask the class's teacher for a new one.",
	"transfer-own-class": "You already teach this class. Give the code to its next teacher.",
	"teacher-has-classes": "Transfer or archive each of your classes first.",
	"account-being-deleted":
		"This account's data is being erased. You can start again once that's done, usually within two days.",
}
