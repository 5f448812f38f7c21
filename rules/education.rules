function canReadArticle() {
	return isOperator() || (isActiveUser() && resource.data.status == 'published');
}

match /articles/{articleId} {
	allow get: if canReadArticle();
}

match /articleSummaries/{articleId} {
	allow list: if canReadArticle();
}
