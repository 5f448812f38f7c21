import { isStudentPath } from "../../domain/lifecycle/studentPaths"

it.each([
	["/classes/c1/roster/students/ben", true],
	["/classes/c1/more?studentId=ben", true],
	["/classes/c1/correspondence/f1?studentId=ben", true],
	["/classes/c1/threads/t1", true],
	["/classes/c1/roster/students/ruben", false],
	["/classes/c1/more?studentId=benita", false],
	["/classes/c1/threads/t2", false],
	["/classes/c1/correspondence/big_ben", false],
])("isStudentPath(%j, 'ben', ['t1']) is %j", (path, expected) => {
	expect(isStudentPath(path, "ben", ["t1"])).toBe(expected)
})
