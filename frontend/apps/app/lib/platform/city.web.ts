/** Browsers have no geocoder. */
export const findCity = null
