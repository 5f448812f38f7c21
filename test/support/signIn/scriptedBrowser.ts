import { unescape } from "es-toolkit"

/** Follows redirects and forms as a browser does, and submits `login` on the provider's login page. */
export class ScriptedBrowser {
	cookies = new Map()

	constructor(login) {
		this.login = login
	}

	async sendRequest({ url, form }) {
		const response = await fetch(url, {
			redirect: "manual",
			method: form ? "POST" : "GET",
			body: form && new URLSearchParams(form).toString(),
			headers: {
				Connection: "close",
				"Content-Type": "application/x-www-form-urlencoded",
				Cookie: [...this.cookies.values()].join("; "),
			},
		})
		for (const cookie of response.headers.getSetCookie())
			this.cookies.set(cookie.split("=")[0], cookie.split(";")[0])
		return response
	}

	async getNextRequest(request) {
		const response = await this.sendRequest(request)
		const html = await response.text()
		const location = response.headers.get("location")
		if (location) return { url: new URL(location, request.url).href }
		if (!html.includes("<form")) throw new Error(`status ${response.status}: ${html}`)
		if (html.includes('name="login"'))
			return { url: request.url, form: { login: JSON.stringify(this.login) } }
		const fields = [...html.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [
			name,
			unescape(value),
		])
		return { url: unescape(/action="([^"]+)"/.exec(html)[1]), form: Object.fromEntries(fields) }
	}

	/** Resolves with the first request, still unsent, whose URL starts with `urlPrefix`. */
	async navigateUntil(firstRequest, urlPrefix) {
		let request = firstRequest
		while (!request.url.startsWith(urlPrefix)) request = await this.getNextRequest(request)
		return request
	}
}
