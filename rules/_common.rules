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

// True for what JavaScript's trim() reduces to an empty string.
function isBlank(value) {
	return value.matches('[\\s\\v\\pZ\\x{FEFF}]*');
}

function isIntegerBetween(value, minValue, maxValue) {
	return value is int && value >= minValue && value <= maxValue;
}

// A Firestore integer has 64 bits, which is more than a JavaScript number holds.
function isSortKey(value) {
	return isIntegerBetween(value, -999999999999999, 999999999999999);
}

// Firestore reserves the IDs that match __.*__ and fails any request for one.
function isId(value) {
	return value.matches('[A-Za-z0-9-][A-Za-z0-9_-]{0,255}');
}

// Rules have no loops. Splitting the joined text restores the list only if it held strings without spaces.
function isIdList(ids, maxCount) {
	let text = ids.join(' ');
	return ids.size() <= maxCount
		&& (text + ' ').matches('([A-Za-z0-9-][A-Za-z0-9_-]{0,255} )+')
		&& text.split(' ') == ids;
}

function isInstant(value) {
	return value.year() >= 1970 && value.year() < 9999;
}

function isCalendarDate(value) {
	let parts = value.split('-');
	return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-9]{2}')
		&& timestamp.date(int(parts[0]), int(parts[1]), int(parts[2])).day() == int(parts[2]);
}

// Reading a missing key fails, so the size check leaves room for no other key.
// It calls no helper, because a draft with 10 attachments is near the limit of 1,000 evaluated expressions.
function isAttachment(value) {
	return value.size() == 7
		&& value.fileId.matches('[A-Za-z0-9-][A-Za-z0-9_-]{0,255}')
		&& (value.thumbnailFileId == null || value.thumbnailFileId.matches('[A-Za-z0-9-][A-Za-z0-9_-]{0,255}'))
		&& value.kind.matches('photo|video|audio|document')
		&& value.name.matches('(?s).{0,255}')
		&& value.mime.matches('.{0,255}')
		&& string(math.abs(value.sizeBytes)).matches('[0-9]{1,9}')
		&& (value.durationSec == null || math.abs(value.durationSec) < 1000000);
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
