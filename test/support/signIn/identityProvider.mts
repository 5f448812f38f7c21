import express from "express"
import { decodeJwt, decodeProtectedHeader, jwtVerify, SignJWT } from "jose"
import { generateKeyPairSync } from "node:crypto"
import Provider, { interactionPolicy } from "oidc-provider"

const LOGIN_PAGE = `<form method="post"><input name="login" aria-label="Login"><button>Sign in</button></form>`
const CLAIM_NAMES = ["sub", "name", "nickname", "roles"]
const LIFETIME_SEC = 600

function generateSigningKey() {
	return generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey
}

/**
 * One oidc-provider with a client for each entry of `providers`. Its login form takes JSON: `sub`, and
 * optionally `claims`, `userInfoClaims`, `appleUser`, an `error` to respond with, `idTokenOverrides`
 * and `hasWrongSignature`.
 */
export function createIdentityProvider(issuer, providers, applePublicKey) {
	const signingKey = generateSigningKey()
	const logins = new Map()
	const refreshTokensBySubject = new Map()
	let isRevocationAvailable = true
	const policy = interactionPolicy.base()
	policy.add(new interactionPolicy.Prompt({ name: "select_account", requestable: true }))

	const provider = new Provider(issuer, {
		clients: Object.values(providers).map(({ clientId, clientSecret, clientAuthMethod, redirectUri }) => ({
			client_id: clientId,
			client_secret: clientSecret.keyId ?? clientSecret,
			token_endpoint_auth_method: clientAuthMethod ?? "client_secret_post",
			redirect_uris: [redirectUri],
			grant_types: ["authorization_code", "refresh_token"],
		})),
		jwks: { keys: [signingKey.export({ format: "jwk" })] },
		claims: { openid: CLAIM_NAMES },
		features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
		// Apple issues a refresh token with every code, without the offline_access scope.
		issueRefreshToken: (_context, client) => client.clientId === providers.apple.clientId,
		interactions: { policy },
		ttl: { AuthorizationCode: LIFETIME_SEC },
		findAccount(_context, sub) {
			const { claims, userInfoClaims } = logins.get(sub)
			return { accountId: sub, claims: (use) => ({ sub, ...(use === "userinfo" ? userInfoClaims : claims) }) }
		},
	})
	provider.proxy = true

	provider.Client.prototype.compareClientSecret = async function (secret) {
		const { clientId, clientSecret } = providers.apple
		if (this.clientId !== clientId) return secret === this.clientSecret
		const options = {
			issuer: clientSecret.teamId,
			subject: clientId,
			audience: issuer,
			requiredClaims: ["iat", "exp"],
		}
		return (await jwtVerify(secret, applePublicKey, options)).protectedHeader.kid === clientSecret.keyId
	}

	provider.on("authorization.success", (context, response) => {
		const { appleUser } = logins.get(context.oidc.session.accountId)
		if (appleUser) response.user = JSON.stringify(appleUser)
	})

	provider.use(async (context, next) => {
		await next()
		const idToken = context.body?.id_token
		if (!idToken) return
		const claims = decodeJwt(idToken)
		refreshTokensBySubject.set(claims.sub, context.body.refresh_token)
		const { idTokenOverrides, hasWrongSignature } = logins.get(claims.sub)
		context.body.id_token = await new SignJWT({ ...claims, ...idTokenOverrides })
			.setProtectedHeader(decodeProtectedHeader(idToken))
			.sign(hasWrongSignature ? generateSigningKey() : signingKey)
	})

	async function handleLogin(request, response) {
		const login = JSON.parse(request.body.login)
		if (login.error) return provider.interactionFinished(request, response, { error: login.error })
		logins.set(login.sub, login)
		const { params } = await provider.interactionDetails(request, response)
		const grant = new provider.Grant({ accountId: login.sub, clientId: params.client_id })
		grant.addOIDCScope("openid")
		const consent = { grantId: await grant.save() }
		return provider.interactionFinished(request, response, {
			login: { accountId: login.sub },
			consent,
			select_account: {},
		})
	}

	const router = express()
		.get("/interaction/:uid", (_request, response) => response.send(LOGIN_PAGE))
		.post("/interaction/:uid", express.urlencoded(), handleLogin)
		.post("/token/revocation", (_request, response, next) =>
			isRevocationAvailable ? next() : response.sendStatus(503),
		)
		.use(provider.callback())

	return {
		router,
		setRevocationAvailable: (isAvailable) => void (isRevocationAvailable = isAvailable),
		hasValidToken: async (subject) =>
			Boolean(await provider.RefreshToken.find(refreshTokensBySubject.get(subject))),
	}
}
