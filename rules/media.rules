// Access follows the item that the file names. An item's reference to a file grants nothing.
match /mediaFiles/{fileId} {
	function getItem(file) {
		return get(getClassPath(file.classId, file.itemCollection, file.itemId)).data;
	}

	function canParentReadItem(file) {
		let item = getItem(file);
		let confirmedStudentIds = getMembership(file.classId).confirmedStudentIds;
		return (file.itemCollection in ['notices', 'photos'] && item.get('isDeleted', false) == false)
			|| (file.itemCollection == 'correspondence' && item.status != 'draft')
			|| (file.itemCollection == 'progressNotes' && item.shared && item.studentId in confirmedStudentIds)
			|| (file.itemCollection == 'classRecords' && item.shared && item.studentIds.hasAny(confirmedStudentIds));
	}

	function canReadClassFile(file) {
		return isMember(file.classId) && (file.itemCollection == 'threads'
			? isThreadParticipant(file.classId, file.itemId)
			: isTeacher(file.classId) || canParentReadItem(file));
	}

	// Profile photos and ad images are readable by any account that has their random ID.
	function canReadGlobalFile(file) {
		return isActiveUser() && (file.itemCollection in ['users', 'adCampaigns']
			|| isOperator()
			|| get(/databases/$(database)/documents/articles/$(file.itemId)).data.status == 'published');
	}

	function canReadFile(file) {
		return file.classId == null ? canReadGlobalFile(file) : canReadClassFile(file);
	}

	function canUploadClassFile(file) {
		return file.itemCollection == 'threads'
			? canMemberWrite(file.classId) && isThreadParticipant(file.classId, file.itemId)
			: canTeacherWrite(file.classId)
				&& file.itemCollection in ['notices', 'correspondence', 'photos', 'progressNotes', 'classRecords'];
	}

	function canUploadGlobalFile(file) {
		return file.itemCollection == 'users'
			? isUser(file.itemId) && isActiveUser()
			: file.itemCollection in ['articles', 'adCampaigns'] && isOperator();
	}

	function canUpload(file) {
		return isUser(file.ownerId)
			&& file.isComplete == false
			&& (file.classId == null ? canUploadGlobalFile(file) : canUploadClassFile(file));
	}

	function isValidNewFile(file) {
		let isRecording = file.itemCollection in ['classRecords', 'threads'] && !file.mime.matches('image/.*');
		let maxSizeMb = isRecording ? 300 : 20;
		return hasExactKeys(file, ['classId', 'itemCollection', 'itemId', 'ownerId', 'name', 'mime', 'sizeBytes', 'isComplete', 'createdAt'])
			&& isId(fileId)
			&& (file.classId == null || isId(file.classId))
			&& isId(file.itemId)
			&& isText(file.name, 1, 255)
			&& isText(file.mime, 1, 255)
			&& file.sizeBytes is int && file.sizeBytes > 0 && file.sizeBytes <= maxSizeMb * 1024 * 1024
			&& file.createdAt == request.time;
	}

	// An uploader reads a missing file to learn that there is nothing to resume.
	allow get: if resource == null ? isActiveUser() : canReadFile(resource.data);
	allow create: if canUpload(request.resource.data) && isValidNewFile(request.resource.data);
	allow update: if canUpload(resource.data) && hasOnlyChanged(['isComplete']) && request.resource.data.isComplete == true;

	match /chunks/{chunkIndex} {
		function getFile() {
			return get(/databases/$(database)/documents/mediaFiles/$(fileId)).data;
		}

		// A chunk holds 524,288 bytes, which is 699,052 characters in base64.
		allow read: if canReadFile(getFile());
		allow create, update: if canUpload(getFile())
			&& chunkIndex.matches('0|[1-9][0-9]{0,3}')
			&& int(chunkIndex) * 524288 < getFile().sizeBytes
			&& hasExactKeys(request.resource.data, ['data'])
			&& isText(request.resource.data.data, 1, 699052);
	}
}
