match /classes/{classId}/notices/{noticeId} {
	function hasValidContent(notice) {
		return isText(notice.title, 1, 100) && isText(notice.body, 0, 5000) && isAttachmentList(notice.attachments);
	}

	function isValidNewNotice(notice) {
		return hasExactKeys(notice, ['title', 'body', 'attachments', 'version', 'publishedAt', 'editedAt'])
			&& hasValidContent(notice)
			&& notice.version == 1
			&& notice.publishedAt == request.time
			&& notice.editedAt == null;
	}

	function isValidEdit(notice, previous) {
		return hasOnlyChanged(['title', 'body', 'attachments', 'version', 'editedAt'])
			&& hasValidContent(notice)
			&& notice.version in [previous.version, previous.version + 1]
			&& notice.editedAt in [previous.editedAt, request.time];
	}

	allow read: if isMember(classId);
	allow create: if canTeacherWrite(classId) && noticeId.matches('[A-Za-z0-9-]{1,64}') && isValidNewNotice(request.resource.data);
	allow update: if canTeacherWrite(classId) && isValidEdit(request.resource.data, resource.data);
	allow delete: if canTeacherWrite(classId);
}

// The ID is "<noticeId>_<userId>", so that a parent can listen to a read that does not exist yet.
match /classes/{classId}/noticeReads/{readId} {
	function isValidRead(read) {
		return hasExactKeys(read, ['noticeId', 'userId', 'version', 'readAt'])
			&& isUser(read.userId)
			&& readId == read.noticeId + '_' + read.userId
			&& read.version == get(getClassPath(classId, 'notices', read.noticeId)).data.version
			&& read.readAt == request.time;
	}

	allow get: if isMember(classId) && readId == readId.split('_')[0] + '_' + request.auth.uid;
	allow read: if isTeacher(classId) || (isMember(classId) && isUser(resource.data.userId));
	allow create, update: if canMemberWrite(classId) && !isTeacher(classId) && isValidRead(request.resource.data);
}

match /classes/{classId}/noticeReadSummaries/{noticeId} {
	allow read: if isTeacher(classId);
}
