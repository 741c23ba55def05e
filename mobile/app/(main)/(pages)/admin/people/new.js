export { PersonForm as default } from '../../../../../src/components/admin/PersonForm';
