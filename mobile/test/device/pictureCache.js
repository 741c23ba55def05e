import { storage } from './storage';

const FOLDER = 'pictures/';

export const rememberPicture = (uri, localUri) => storage.set(FOLDER + uri, localUri);
export const forgetPicture = (uri) => storage.remove(FOLDER + uri);
export const forgetAllPictures = () => storage.removeUnder(FOLDER);
