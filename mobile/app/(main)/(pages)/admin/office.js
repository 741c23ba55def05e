export { OfficeSettingsScreen as default } from '../../../../src/screens/admin/OfficeSettingsScreen';
