export { DepartmentsScreen as default } from '../../../../src/screens/admin/DepartmentsScreen';
