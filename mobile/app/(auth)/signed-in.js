export { LoginReturnScreen as default } from '../../src/screens/auth/LoginReturnScreen';
