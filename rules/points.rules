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
				&& isText(preset.reason, 1, 60) && !isBlank(preset.reason)
				&& isIntegerBetween(preset.amount, -10, 10) && preset.amount != 0
				&& preset.shared is bool
				&& preset.icon.matches('star|people|flame|heart|book|bulb|hand-left|leaf|musical-notes|football|time|alert-circle')
				&& isSortKey(preset.sortIndex)
				&& preset.isDeleted is bool;
		}

		allow read: if isTeacher(classId);
		allow create, update: if canTeacherWrite(classId) && isId(presetId) && isValidPreset(request.resource.data);
	}

	match /studentGroups/{groupId} {
		function isValidGroup(group) {
			return hasExactKeys(group, ['name', 'studentIds'])
				&& isText(group.name, 1, 60)
				&& isIdList(group.studentIds, 100);
		}

		allow read: if isTeacher(classId);
		allow create, update: if canTeacherWrite(classId) && isId(groupId) && isValidGroup(request.resource.data);
		allow delete: if canTeacherWrite(classId);
	}
}
