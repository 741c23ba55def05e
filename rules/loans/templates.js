const TEMPLATES = [
  { name: 'Salary advance', serviceMonths: 3, payMultiple: 0.5, months: [1, 3], range: [50, 5000] },
  {
    name: 'Emergency loan',
    serviceMonths: 6,
    payMultiple: 1,
    months: [1, 12],
    range: [100, 10_000],
  },
  {
    name: 'Personal loan',
    serviceMonths: 12,
    payMultiple: 3,
    months: [3, 24],
    range: [500, 30_000],
  },
];

/** Starting points for finance to confirm. Their amounts are whole units of any currency. */
export function productTemplates(currencyDigits) {
  const unit = 10 ** currencyDigits;
  return TEMPLATES.map(({ months, range, ...template }) => ({
    ...template,
    minAmount: range[0] * unit,
    maxAmount: range[1] * unit,
    minMonths: months[0],
    maxMonths: months[1],
    maxOpen: 1,
    annualRatePercent: 0,
    method: 'reducing',
    instalmentUnit: 1,
    secondApprovalAbove: null,
    active: true,
  }));
}
