match /classes/{classId}/albums/{albumId} {
	function isValidAlbum(album) {
		return hasExactKeys(album, ['title', 'date', 'createdAt']) && isText(album.title, 1, 100) && isCalendarDate(album.date);
	}

	allow read: if isMember(classId);
	allow create: if canTeacherWrite(classId)
		&& isId(albumId)
		&& isValidAlbum(request.resource.data)
		&& request.resource.data.createdAt == request.time;
	// A retried creation is an update with a new createdAt.
	allow update: if canTeacherWrite(classId)
		&& isValidAlbum(request.resource.data)
		&& request.resource.data.createdAt in [resource.data.createdAt, request.time];
	allow delete: if canTeacherWrite(classId);
}

match /classes/{classId}/albumSummaries/{albumId} {
	allow read: if isMember(classId);
}

match /classes/{classId}/photos/{photoId} {
	function isValidNewPhoto(photo) {
		return hasExactKeys(photo, ['albumId', 'batchId', 'sortKey', 'attachment', 'uploadedAt'])
			&& isId(photo.albumId)
			&& exists(getClassPath(classId, 'albums', photo.albumId))
			&& photo.batchId.matches('[A-Za-z0-9-]{1,64}')
			&& isSortKey(photo.sortKey)
			&& isAttachment(photo.attachment)
			&& photo.attachment.kind == 'photo'
			&& photo.uploadedAt == request.time;
	}

	allow read: if isMember(classId);
	allow create: if canTeacherWrite(classId) && isId(photoId) && isValidNewPhoto(request.resource.data);
	// Removal leaves an empty tombstone, so that a replayed upload cannot restore the photo.
	allow update: if canTeacherWrite(classId) && request.resource.data == {'isDeleted': true};
}
