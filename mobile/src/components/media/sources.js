import { pickDocuments, pickPhotos, pickVideo } from '../../device/pickers';

/** Where a file may come from. `pick` takes `{ limit, types, onChosen }`. */
export const SOURCES = {
  camera: {
    icon: 'camera-outline',
    pick: (options) => pickPhotos({ ...options, source: 'camera' }),
  },
  gallery: {
    icon: 'image-multiple-outline',
    pick: (options) => pickPhotos({ ...options, source: 'gallery' }),
  },
  videoCamera: {
    icon: 'video-outline',
    pick: (options) => pickVideo({ ...options, source: 'camera' }),
  },
  videoGallery: {
    icon: 'play-box-multiple-outline',
    pick: (options) => pickVideo({ ...options, source: 'gallery' }),
  },
  document: {
    icon: 'file-document-outline',
    pick: (options) => pickDocuments({ ...options, multiple: options.limit > 1 }),
  },
};
