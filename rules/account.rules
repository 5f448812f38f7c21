match /users/{userId} {
	allow get: if isUser(userId) && resource.data.deletionRequestedAt == null;
	allow update: if isUser(userId)
		&& resource.data.deletionRequestedAt == null
		&& hasOnlyChanged(['displayName', 'photoFileId', 'isSoundEnabled'])
		&& isText(request.resource.data.displayName, 1, 60)
		&& !isBlank(request.resource.data.displayName)
		&& (request.resource.data.photoFileId == null || isId(request.resource.data.photoFileId))
		&& request.resource.data.isSoundEnabled is bool;

	match /notificationRequests/{requestId} {
		allow read: if isUser(userId) && isActiveUser();
	}
}
