match /{path=**}/memberships/{userId} {
	allow read: if isUser(resource.data.userId);
}

match /classes/{classId} {
	allow get: if isMember(classId);

	match /memberships/{userId} {
		allow read: if isTeacher(classId);
	}

	match /parentLinks/{linkId} {
		allow read: if isTeacher(classId) || (isMember(classId) && isUser(resource.data.parentId));
	}

	match /students/{studentId} {
		allow read: if isTeacher(classId) || (isMember(classId) && studentId in getMembership(classId).studentIds);
	}
}
