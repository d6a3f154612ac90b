/** Also named in app.json. */
export const APP_SCHEME = "skilledpeople://"
