export const MAX_MONTHS = 120;
export const MAX_DOCUMENTS = 5;
export const METHODS = ['reducing', 'flat'];
export const RATE_DECIMALS = 4;
export const MULTIPLE_DECIMALS = 2;

export const REQUEST_STATUSES = ['submitted', 'approved', 'rejected', 'withdrawn'];
export const LOAN_STATUSES = ['approved', 'active', 'settled', 'writtenOff', 'cancelled'];

/** The loans that count against what a person may borrow, paid out or not. */
export const OPEN_STATUSES = ['approved', 'active'];
