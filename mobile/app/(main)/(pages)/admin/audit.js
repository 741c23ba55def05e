export { AuditScreen as default } from '../../../../src/screens/admin/AuditScreen';
