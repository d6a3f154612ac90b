export const IS_PHONE_BROWSER = /Android|iPhone|iPad/.test(navigator.userAgent)
