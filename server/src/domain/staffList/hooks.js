import { peopleImport } from './peopleImport.js';

export const imports = [peopleImport];
