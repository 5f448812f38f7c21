// Only the server writes these collections: rules cannot validate a form's nested lists.
match /classes/{classId} {
	match /correspondence/{correspondenceId} {
		// A parent reads a missing form to learn that it was deleted.
		allow get: if isMember(classId) && resource == null;
		allow read: if isTeacher(classId) || (isMember(classId) && resource.data.status in ['open', 'closed']);
	}

	match /responses/{responseId} {
		allow read: if isTeacher(classId);
	}

	match /responseRevisions/{revisionId} {
		allow read: if isTeacher(classId)
			|| (isMember(classId)
				&& isUser(resource.data.authorId)
				&& resource.data.studentId in getMembership(classId).studentIds);
	}

	match /submissionStatuses/{studentId} {
		allow read: if isTeacher(classId) || (isMember(classId) && studentId in getMembership(classId).studentIds);
	}

	match /submissionSummaries/{correspondenceId} {
		allow read: if isTeacher(classId);
	}
}
