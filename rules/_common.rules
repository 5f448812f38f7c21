function isSignedIn() {
	return request.auth != null;
}

function isUser(userId) {
	return isSignedIn() && request.auth.uid == userId;
}

function getProfile() {
	return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
}

// An ID token outlives a deletion request, so access outside a class checks the profile.
function isActiveUser() {
	return isSignedIn() && getProfile().deletionRequestedAt == null;
}

function isOperator() {
	return isActiveUser() && getProfile().isOperator == true;
}

function getClassPath(classId, collectionName, id) {
	return /databases/$(database)/documents/classes/$(classId)/$(collectionName)/$(id);
}

function getMembership(classId) {
	return get(getClassPath(classId, 'memberships', request.auth.uid)).data;
}

function isMember(classId) {
	return isSignedIn() && exists(getClassPath(classId, 'memberships', request.auth.uid));
}

function isTeacher(classId) {
	return isMember(classId) && getMembership(classId).role == 'teacher';
}

function isConfirmedParent(classId, studentId) {
	return isMember(classId) && studentId in getMembership(classId).confirmedStudentIds;
}

// An archived class is read-only for everyone.
function canMemberWrite(classId) {
	return isMember(classId) && !getMembership(classId).isClassArchived;
}

function canTeacherWrite(classId) {
	return canMemberWrite(classId) && getMembership(classId).role == 'teacher';
}

function hasExactKeys(data, keys) {
	return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
}

function hasOnlyChanged(keys) {
	return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
}

function isText(value, minLength, maxLength) {
	return value is string && value.size() >= minLength && value.size() <= maxLength;
}

function isId(value) {
	return value.matches('[A-Za-z0-9_-]{1,256}');
}

function isCalendarDate(value) {
	return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
}

// Reading a missing key fails, so the size check leaves room for no other key.
function isAttachment(value) {
	return value.size() == 7
		&& isId(value.fileId)
		&& (value.thumbnailFileId == null || isId(value.thumbnailFileId))
		&& value.kind.matches('photo|video|audio|document')
		&& value.name.matches('(?s).{0,255}')
		&& value.mime.matches('.{0,255}')
		&& value.sizeBytes is int
		&& (value.durationSec == null || value.durationSec is number);
}

// Rules have no loops.
function isAttachmentList(items) {
	let count = items.size();
	return items is list && count <= 10
		&& (count < 1 || isAttachment(items[0])) && (count < 2 || isAttachment(items[1]))
		&& (count < 3 || isAttachment(items[2])) && (count < 4 || isAttachment(items[3]))
		&& (count < 5 || isAttachment(items[4])) && (count < 6 || isAttachment(items[5]))
		&& (count < 7 || isAttachment(items[6])) && (count < 8 || isAttachment(items[7]))
		&& (count < 9 || isAttachment(items[8])) && (count < 10 || isAttachment(items[9]));
}
