match /activeCalls/{userId} {
	allow get: if isUser(userId);
}

match /classes/{classId}/threads/{threadId}/callLogs/{callId} {
	function getCall() {
		return get(/databases/$(database)/documents/classes/$(classId)/threads/$(threadId)/callLogs/$(callId)).data;
	}

	allow read: if isThreadParticipant(classId, threadId);

	// A signal holds network addresses, so it exists only between the answer and the end of the call.
	match /signals/{userId} {
		function isValidSignal(signal) {
			return hasExactKeys(signal, ['sdp', 'candidates'])
				&& isText(signal.sdp, 1, 20000)
				&& signal.candidates is list && signal.candidates.size() <= 100;
		}

		allow get: if isThreadParticipant(classId, threadId);
		allow create, update: if isUser(userId)
			&& isThreadParticipant(classId, threadId)
			&& canMemberWrite(classId)
			&& getCall().status == 'connected'
			&& isValidSignal(request.resource.data);
	}

	match /recordingTracks/{trackId} {
		function isValidTrack(track) {
			return hasExactKeys(track, ['recordingId', 'userId', 'fileId'])
				&& isUser(track.userId)
				&& isId(track.recordingId)
				&& isId(track.fileId)
				&& trackId == track.recordingId + '_' + track.userId;
		}

		allow get: if isThreadParticipant(classId, threadId);
		allow create: if isThreadParticipant(classId, threadId)
			&& canMemberWrite(classId)
			&& getCall().recordings.size() > 0
			&& isValidTrack(request.resource.data);
	}
}
