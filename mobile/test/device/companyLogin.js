import { logIn } from '../../../server/test/companyLogin';
import { phone } from './current';

export function openCompanyLogin({ forceLogin }) {
  phone.wasLoginForced = forceLogin;
  return logIn(phone.serverUrl, phone.subject);
}
