// The membership is checked too, because isActive follows an unlinking only after a trigger has run.
function canAccessThread(classId, thread) {
	return isMember(classId) && thread.isActive == true && (isTeacher(classId)
		? isUser(thread.teacherId)
		: isUser(thread.parentId) && thread.studentId in getMembership(classId).studentIds);
}

function isThreadParticipant(classId, threadId) {
	return canAccessThread(classId, get(getClassPath(classId, 'threads', threadId)).data);
}

match /classes/{classId}/threads/{threadId} {
	allow read: if canAccessThread(classId, resource.data);

	// A message is never updated, so a repeated send is denied and cannot change it.
	match /messages/{messageId} {
		function isValidMessage(message) {
			return hasExactKeys(message, ['senderId', 'text', 'photo', 'sentAt'])
				&& messageId.matches('[A-Za-z0-9-]{1,64}')
				&& isUser(message.senderId)
				&& message.sentAt == request.time
				&& (message.photo == null
					? isText(message.text, 1, 5000)
					: message.text == '' && isAttachment(message.photo) && message.photo.kind == 'photo'
						&& message.photo.sizeBytes > 0 && message.photo.sizeBytes <= 20 * 1024 * 1024
						&& message.photo.durationSec == null);
		}

		allow read: if isThreadParticipant(classId, threadId);
		allow create: if isThreadParticipant(classId, threadId) && canMemberWrite(classId) && isValidMessage(request.resource.data);
	}

	// Writable in an archived class too, so that its unread counts can be cleared.
	match /readCursors/{userId} {
		function isValidCursor(cursor) {
			return hasExactKeys(cursor, ['userId', 'lastReadAt'])
				&& cursor.userId == userId
				&& cursor.lastReadAt <= request.time
				&& cursor.lastReadAt >= (resource == null ? timestamp.value(0) : resource.data.lastReadAt);
		}

		allow read: if isThreadParticipant(classId, threadId);
		allow create, update: if isUser(userId) && isThreadParticipant(classId, threadId) && isValidCursor(request.resource.data);
	}
}
