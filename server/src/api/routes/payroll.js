import { optionalText } from '@companion/rules/common/fields';
import { payrollLineInput, payrollMonth } from '@companion/rules/loans/schemas';
import { z } from 'zod';
import { alterLine, confirmPayroll, exportPayroll } from '../../domain/loans/payroll.js';
import { listPayrollMonths, readPayrollMonth } from '../../domain/loans/payrollLines.js';
import { route } from '../route.js';
import { listOf, pageQuery } from '../shapes/common.js';

const roles = ['finance'];
const ofMonth = { roles, params: { month: payrollMonth } };

const heading = z.object({ month: z.string(), status: z.enum(['open', 'exported', 'confirmed']) });

const line = z.object({
  loanId: z.string(),
  name: z.string(),
  employeeId: z.string(),
  employeeNo: z.string(),
  employeeName: z.string(),
  due: z.int(),
  amount: z.int(),
});

export const routes = [
  route(
    'GET /finance/payroll-months',
    { summary: 'The month to run next, then past ones', roles, returns: listOf(heading) },
    ({ context }) => listPayrollMonths(context),
  ),
  route(
    'GET /finance/payroll-months/:month',
    {
      summary: 'A month’s deductions',
      ...ofMonth,
      query: pageQuery.extend({ q: optionalText('Search', 200).optional() }),
      returns: listOf(line).extend({
        ...heading.shape,
        count: z.int(),
        due: z.int(),
        total: z.int(),
        waitingSkips: z.int(),
        obstacle: z.string().nullable(),
      }),
    },
    ({ context, params, query }) => readPayrollMonth(context, params.month, query),
  ),
  route(
    'POST /finance/payroll-months/:month/export',
    { summary: 'Freeze a month’s lines and get them as CSV', ...ofMonth, download: true },
    ({ context, params }) => exportPayroll(context, params.month),
  ),
  route(
    'PUT /finance/payroll-months/:month/lines/:loanId',
    { summary: 'Record what payroll really deducted', ...ofMonth, body: payrollLineInput },
    ({ context, params, body }) => alterLine(context, params.month, params.loanId, body),
  ),
  route(
    'POST /finance/payroll-months/:month/confirmation',
    { summary: 'Post an exported month to the ledger', ...ofMonth },
    ({ context, params }) => confirmPayroll(context, params.month),
  ),
];
