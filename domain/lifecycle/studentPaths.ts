/** Whether a deep-link path opens a student's roster entry, report, form answer or thread. */
export function isStudentPath(path: string, studentId: string): boolean {
	const separators = path.includes("/threads/") ? ["_"] : ["/students/", "?studentId="]
	return separators.some((separator) => path.endsWith(separator + studentId))
}
