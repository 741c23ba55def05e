/** In minor units. Thousands of such amounts still add up exactly. */
export const MAX_AMOUNT = 999_999_999_999;
