export const IS_PHONE_BROWSER: boolean = false
