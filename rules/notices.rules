function hasValidNoticeContent(notice) {
	return isText(notice.title, 1, 100) && isText(notice.body, 0, 5000) && isAttachmentList(notice.attachments);
}

// Excludes "_", which separates the parts of a read's ID.
function isNoticeId(noticeId) {
	return noticeId.matches('[A-Za-z0-9-]{1,64}');
}

match /classes/{classId}/notices/{noticeId} {
	function isValidNewNotice(notice) {
		return hasExactKeys(notice, ['title', 'body', 'attachments', 'version', 'isPinned', 'publishedAt', 'notifiedAt', 'editedAt'])
			&& hasValidNoticeContent(notice)
			&& notice.version == 1
			&& notice.isPinned == false
			&& notice.publishedAt == request.time
			&& notice.notifiedAt == request.time
			&& notice.editedAt == null;
	}

	// Pinning is a callable, because rules cannot count the pinned notices.
	function isValidEdit(notice, previous) {
		return hasOnlyChanged(['title', 'body', 'attachments', 'version', 'notifiedAt', 'editedAt'])
			&& hasValidNoticeContent(notice)
			&& notice.version in [previous.version, previous.version + 1]
			&& notice.notifiedAt in [previous.notifiedAt, request.time]
			&& notice.editedAt in [previous.editedAt, request.time];
	}

	allow read: if isMember(classId);
	allow create: if canTeacherWrite(classId) && isNoticeId(noticeId) && isValidNewNotice(request.resource.data);
	allow update: if canTeacherWrite(classId) && isValidEdit(request.resource.data, resource.data);
	allow delete: if canTeacherWrite(classId);
}

// otherClassIds grants nothing: the server checks who teaches each class at publication.
match /classes/{classId}/noticeDrafts/{noticeId} {
	function isValidDraft(draft) {
		return hasExactKeys(draft, ['title', 'body', 'attachments', 'otherClassIds', 'scheduledAt', 'updatedAt'])
			&& hasValidNoticeContent(draft)
			&& (draft.otherClassIds == [] || isIdList(draft.otherClassIds, 20))
			&& (draft.scheduledAt == null || isInstant(draft.scheduledAt))
			&& draft.updatedAt == request.time;
	}

	allow read: if isTeacher(classId);
	allow create, update: if canTeacherWrite(classId)
		&& isNoticeId(noticeId)
		&& !exists(getClassPath(classId, 'notices', noticeId))
		&& isValidDraft(request.resource.data);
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
