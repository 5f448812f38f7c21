match /{path=**}/memberships/{userId} {
	allow read: if isUser(resource.data.userId);
}

match /classes/{classId} {
	function isOfficeTime(value) {
		return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
	}

	function isValidDetailsEdit(schoolClass) {
		return hasOnlyChanged(['name', 'school', 'year', 'grade'])
			&& isText(schoolClass.name, 1, 60)
			&& isText(schoolClass.school, 1, 100)
			&& isIntegerBetween(schoolClass.year, 2000, 2100)
			&& isIntegerBetween(schoolClass.grade, 0, 12);
	}

	function isValidOfficeHoursEdit(schoolClass) {
		return hasOnlyChanged(['officeHoursStart', 'officeHoursEnd', 'officeDays'])
			&& ((schoolClass.officeHoursStart == null && schoolClass.officeHoursEnd == null)
				|| (isOfficeTime(schoolClass.officeHoursStart) && isOfficeTime(schoolClass.officeHoursEnd)))
			&& schoolClass.officeDays is list
			&& schoolClass.officeDays.size() <= 7
			&& schoolClass.officeDays.hasOnly([0, 1, 2, 3, 4, 5, 6]);
	}

	allow get: if isMember(classId);
	allow update: if canTeacherWrite(classId)
		&& (isValidDetailsEdit(request.resource.data) || isValidOfficeHoursEdit(request.resource.data));

	match /memberships/{userId} {
		allow read: if isTeacher(classId);
	}

	match /settings/invite {
		allow get: if isTeacher(classId);
	}

	match /blockedAccounts/{parentId} {
		allow read: if isTeacher(classId);
	}

	match /parentLinks/{linkId} {
		allow read: if isTeacher(classId) || (isMember(classId) && isUser(resource.data.parentId));
	}

	// Only callables write students: rules can neither compare classmates nor update memberships.
	match /students/{studentId} {
		allow read: if isTeacher(classId) || (isMember(classId) && studentId in getMembership(classId).studentIds);
	}
}
