export const FLAGS = ['loans', 'medical'];
