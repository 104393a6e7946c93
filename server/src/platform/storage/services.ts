import type { MediaStore } from './media-store';

export interface StorageServices {
  mediaStore: MediaStore;
}
