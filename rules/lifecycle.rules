// transferCodes and studentPurges have no reader.
match /classes/{classId}/settings/transfer {
	allow get: if isTeacher(classId);
}
