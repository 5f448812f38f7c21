match /classes/{classId} {
	function isValidObservation(item, ownKeys) {
		return hasExactKeys(item, ownKeys.concat(['text', 'date', 'shared', 'sharedAt', 'createdAt']))
			&& isText(item.text, 0, 5000)
			&& isCalendarDate(item.date)
			&& item.shared is bool
			&& (item.shared ? isInstant(item.sharedAt) && item.sharedAt <= request.time : item.sharedAt == null)
			&& isInstant(item.createdAt);
	}

	function isObservationTombstone(item) {
		return hasExactKeys(item, ['deletedAt']) && item.deletedAt == request.time;
	}

	// True for a creation, and for the undo of a deletion.
	function isNewObservation() {
		return resource == null || 'deletedAt' in resource.data;
	}

	// A purge leaves no tombstones, so this check is what stops a replay from restoring a purged student's items.
	function isStoredStudent(studentId) {
		return isId(studentId) && exists(getClassPath(classId, 'students', studentId));
	}

	match /progressNotes/{noteId} {
		function isValidNote(note) {
			return isValidObservation(note, ['studentId', 'area', 'photo'])
				&& note.text != ''
				&& isText(note.area, 1, 30)
				&& (note.photo == null || (isAttachment(note.photo) && note.photo.kind == 'photo'));
		}

		// A note that moves to another student becomes private in the same write.
		function hasValidStudent(note) {
			return isNewObservation()
				? isStoredStudent(note.studentId)
				: note.studentId == resource.data.studentId || (!note.shared && isStoredStudent(note.studentId));
		}

		allow read: if isTeacher(classId)
			|| (resource.data.shared == true && isConfirmedParent(classId, resource.data.studentId));
		allow create, update: if canTeacherWrite(classId) && isId(noteId) && (isObservationTombstone(request.resource.data)
			|| (isValidNote(request.resource.data) && hasValidStudent(request.resource.data)));
	}

	match /classRecords/{recordId} {
		// As in the app, a fraction of a second past the limit is accepted.
		function isWithinDurationLimit(attachment) {
			return attachment.durationSec == null || attachment.durationSec < (attachment.kind == 'video' ? 301 : 3601);
		}

		function isValidRecord(record) {
			return isValidObservation(record, ['studentIds', 'kind', 'attachment'])
				&& isIdList(record.studentIds, 100)
				&& (record.kind == 'note'
					? record.attachment == null && record.text != ''
					: record.kind in ['photo', 'video', 'audio'] && isAttachment(record.attachment) && record.attachment.kind == record.kind
						&& isWithinDurationLimit(record.attachment));
		}

		// A record that gains a student becomes private in the same write.
		function hasValidStudents(record) {
			return isNewObservation()
				? record.studentIds.size() > 1 || isStoredStudent(record.studentIds[0])
				: !record.shared || resource.data.studentIds.hasAll(record.studentIds);
		}

		allow read: if isTeacher(classId) || (isMember(classId)
			&& resource.data.shared == true
			&& resource.data.studentIds.hasAny(getMembership(classId).confirmedStudentIds));
		allow create, update: if canTeacherWrite(classId) && isId(recordId) && (isObservationTombstone(request.resource.data)
			|| (isValidRecord(request.resource.data) && hasValidStudents(request.resource.data)));
	}

	match /observationSummaries/{studentId} {
		allow read: if isTeacher(classId);
	}

	match /sharedObservationSummaries/{studentId} {
		allow get: if isTeacher(classId) || isConfirmedParent(classId, studentId);
	}

	match /noteLists/{listName} {
		// Rules have no loops, so the entries are checked as the lines of one string.
		function isValidList(entries) {
			return (entries == [] || entries.join('\n').split('\n') == entries) && (listName == 'areas'
				? entries.size() <= 20 && entries.join('\n').matches('.{1,30}(\n.{1,30})*')
				: listName == 'phrases' && entries.size() <= 50 && entries.join('\n').matches('.{0,200}(\n.{1,200})*'));
		}

		allow read: if isTeacher(classId);
		allow create, update: if canTeacherWrite(classId)
			&& hasExactKeys(request.resource.data, ['entries'])
			&& isValidList(request.resource.data.entries);
	}
}
