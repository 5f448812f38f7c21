match /classes/{classId} {
	match /pointEntries/{entryId} {
		allow read: if isTeacher(classId) || (resource.data.shared == true && isConfirmedParent(classId, resource.data.studentId));
	}

	match /pointAwards/{awardId} {
		allow read: if isTeacher(classId);
	}

	match /classPointSummaries/{summaryId} {
		allow read: if isTeacher(classId);
	}

	match /pointSummaries/{studentId} {
		allow read: if isTeacher(classId);
	}

	match /sharedPointSummaries/{studentId} {
		allow get: if isTeacher(classId) || isConfirmedParent(classId, studentId);
	}

	// A preset is deleted with isDeleted, because a default preset would otherwise return.
	match /pointPresets/{presetId} {
		function isValidPreset(preset) {
			return hasExactKeys(preset, ['reason', 'amount', 'shared', 'icon', 'sortIndex', 'isDeleted'])
				&& isText(preset.reason.trim(), 1, 60) && preset.reason.size() <= 60
				&& preset.amount is int && preset.amount != 0 && preset.amount >= -10 && preset.amount <= 10
				&& preset.shared is bool
				&& preset.icon.matches('star|people|flame|heart|book|bulb|hand-left|leaf|musical-notes|football|time|alert-circle')
				&& preset.sortIndex is int
				&& preset.isDeleted is bool;
		}

		allow read: if isTeacher(classId);
		allow create, update: if canTeacherWrite(classId) && isId(presetId) && isValidPreset(request.resource.data);
	}

	match /studentGroups/{groupId} {
		function isValidGroup(group) {
			return hasExactKeys(group, ['name', 'studentIds'])
				&& isText(group.name, 1, 60)
				&& group.studentIds is list && group.studentIds.size() <= 100
				&& group.studentIds.join(',').matches('[A-Za-z0-9_-]+(,[A-Za-z0-9_-]+)*');
		}

		allow read: if isTeacher(classId);
		allow create, update: if canTeacherWrite(classId) && isId(groupId) && isValidGroup(request.resource.data);
		allow delete: if canTeacherWrite(classId);
	}
}
