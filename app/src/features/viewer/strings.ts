import { MAX_KEY_IMAGES_PER_REPLY } from '@tele/contract/viewer';
import { defineStrings } from '../../i18n/strings';

export const viewerStrings = defineStrings({
  en: {
    title: 'Image viewer',
    unavailable: 'This series is not available to you',
    offline: 'Scans need a connection',
    offlineHint: 'They are not stored on this device. This one opens when you are back online.',
    failed: 'The viewer could not be loaded',
    preview: 'Preview, not for measuring',
    pinLimit: `A reply takes at most ${MAX_KEY_IMAGES_PER_REPLY} key images. Remove one first.`,
    pinned: (count: number) =>
      `${count} key ${count === 1 ? 'image' : 'images'} pinned to your next reply`,
    keyImage: (sliceNumber: number) => `Key image, slice ${sliceNumber}`,
    removeKeyImage: (sliceNumber: number) => `Remove the key image of slice ${sliceNumber}`,
  },
  fr: {
    title: 'Visionneuse d’images',
    unavailable: 'Cette série ne vous est pas accessible',
    offline: 'Les examens nécessitent une connexion',
    offlineHint:
      'Ils ne sont pas conservés sur cet appareil. Celui-ci s’ouvrira au retour du réseau.',
    failed: 'La visionneuse n’a pas pu être chargée',
    preview: 'Aperçu, non mesurable',
    pinLimit: `Une réponse accepte ${MAX_KEY_IMAGES_PER_REPLY} images clés au plus. Retirez-en une.`,
    pinned: (count) =>
      `${count} ${count === 1 ? 'image clé épinglée' : 'images clés épinglées'} à votre prochaine réponse`,
    keyImage: (sliceNumber) => `Image clé, coupe ${sliceNumber}`,
    removeKeyImage: (sliceNumber) => `Retirer l’image clé de la coupe ${sliceNumber}`,
  },
});

export const viewerTimelineLabels = defineStrings({
  en: { 'series.viewed': 'Scan viewed', 'series.fetched': 'Scan sent to a device' },
  fr: { 'series.viewed': 'Examen consulté', 'series.fetched': 'Examen transmis à un appareil' },
});
