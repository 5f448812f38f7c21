/** Whether a deep-link path opens a student's roster entry, report or form answer, or one of `threadIds`. */
export function isStudentPath(path: string, studentId: string, threadIds: string[]): boolean {
	const suffixes = [
		`/students/${studentId}`,
		`?studentId=${studentId}`,
		...threadIds.map((id) => `/threads/${id}`),
	]
	return suffixes.some((suffix) => path.endsWith(suffix))
}
