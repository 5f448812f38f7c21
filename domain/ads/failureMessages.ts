export const adFailureMessages = {
	"campaign-ended": "This campaign has ended and can't be restarted.",
	"campaign-dates-passed": "The last day has passed. Choose a later one to run this campaign.",
	"campaign-not-launched": "This campaign hasn't been launched yet.",
	"campaign-launched": "Only a draft can be deleted. End this campaign instead.",
	"creatives-taken-down": "Every creative was taken down. Add a new one to run this campaign.",
	"campaign-dates-delivered": "The dates must include the days on which this campaign has already run.",
	"campaign-kind-delivered": "A campaign that has run can't change between house and paid. Book a new one.",
	"too-many-ad-reports": "You've reported a lot of ads this hour. Please try again later.",
}
