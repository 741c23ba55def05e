import { isEmployee } from '../media/access.js';

export const mediaReaders = [{ holder: 'policy', canRead: isEmployee }];
