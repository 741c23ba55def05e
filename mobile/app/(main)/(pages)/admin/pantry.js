export { ManagePantryScreen as default } from '../../../../src/screens/pantry/ManagePantryScreen';
