export { PantryScreen as default } from '../../../src/screens/pantry/PantryScreen';
