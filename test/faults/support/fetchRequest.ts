const DONE_STATE = 4

/** The part of XMLHttpRequest that the realtime client's single requests use, on `fetch`, so that they get faults too. */
export class FetchRequest {
	readyState = 0
	status = 0
	responseText = ""
	headers = {}

	open(method, url) {
		Object.assign(this, { method, url })
	}

	setRequestHeader(name, value) {
		this.headers[name] = value
	}

	async send(body) {
		const result = await fetch(this.url, { method: this.method, headers: this.headers, body }).then(
			async (response) => ({ status: response.status, responseText: await response.text() }),
			() => ({ status: 0 }),
		)
		Object.assign(this, result, { readyState: DONE_STATE })
		this.onreadystatechange?.()
	}
}
