match /classes/{classId}/termComments/{studentId} {
	function isValidComment(comment) {
		return hasExactKeys(comment, ['studentId', 'text', 'shared', 'editedAt'])
			&& comment.studentId == studentId
			&& comment.shared is bool
			&& isText(comment.text, comment.shared ? 1 : 0, 5000)
			&& isInstant(comment.editedAt)
			&& exists(getClassPath(classId, 'students', studentId));
	}

	allow read: if isTeacher(classId) || (resource.data.shared == true && isConfirmedParent(classId, resource.data.studentId));
	allow create, update: if canTeacherWrite(classId) && isValidComment(request.resource.data);
}
