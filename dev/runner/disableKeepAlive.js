const http = require("node:http")

// Preloaded into the Firebase CLI. With --inspect-functions it names the next function over IPC and then
// sends the request over HTTP. On a reused connection the request can overtake the name and reach the
// previous function.
http.globalAgent = new http.Agent({ keepAlive: false })
