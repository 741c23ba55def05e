// The guard's shared device sees photos too, to match a face with a pass.
export const mediaReaders = [{ holder: 'employee', canRead: () => true }];
