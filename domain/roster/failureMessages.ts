export const rosterFailureMessages = {
	"class-full": "A class can have up to 100 students.",
	"student-number-taken": "Another student already has this number.",
	"too-many-parents": "A student can have up to 6 linked parents. Please talk to the teacher.",
	"too-many-children": "You can link up to 10 children in one class.",
	"roster-file-too-large":
		"A class list can be up to 1 MB. Copy just the names into a new file, or paste them.",
	"roster-workbook-too-large":
		"This workbook is over 20 MB or 2 million cells when opened. Copy just the names into a new file, or paste them.",
	"roster-file-unsupported":
		"This kind of file can't be imported. Save it as Excel (.xlsx) or CSV, or paste the names.",
	"roster-workbook-unreadable":
		"This workbook is damaged or has a password. Save a new copy without a password, or paste the names.",
	"roster-text-unreadable": "Some letters can't be read. Save the list as Excel (.xlsx) or CSV UTF-8.",
	"roster-quote-unclosed": "A quotation mark isn't closed. Close or remove it and try again.",
	"roster-empty":
		"No student names were found. Put one student on each line, or a “Name” heading above the names.",
	"roster-name-column-ambiguous":
		"More than one column could hold the students' names. Head one column “Student name”, or two “First name” and “Last name”.",
	"roster-number-column-ambiguous":
		"More than one column could hold the students' numbers. Add a first row with the headings “Number” and “Name”.",
	"roster-sheet-ambiguous":
		"More than one sheet has a class list. Keep only this class's sheet, or paste its names.",
}
