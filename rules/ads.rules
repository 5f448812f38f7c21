// Only the server writes these. adServing, impressionTokens and adRateLimits have no reader.
match /adCampaigns/{campaignId} {
	allow read: if isOperator();

	match /adStatistics/{date} {
		allow read: if isOperator();
	}
}

match /adReports/{reportId} {
	allow read: if isOperator();
}
