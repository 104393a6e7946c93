import { defineStrings } from '../../../i18n/strings';

export const photoViewerStrings = defineStrings({
  en: {
    title: 'Photos',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    previous: 'Previous photo',
    next: 'Next photo',
    sideBySide: 'Side by side',
    single: 'One photo',
    notUploaded: 'This photo has not been uploaded.',
  },
  fr: {
    title: 'Photos',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    sideBySide: 'Côte à côte',
    single: 'Une photo',
    notUploaded: 'Cette photo n’a pas été transférée.',
  },
});
