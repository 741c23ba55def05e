export { WeeklyHoursScreen as default } from '../../../../../src/screens/salonAdmin/WeeklyHoursScreen';
