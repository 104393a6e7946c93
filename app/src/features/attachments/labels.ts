import { defineStrings } from '../../i18n/strings';

type Details = Record<string, string>;

export const attachmentErrorLabels = defineStrings({
  en: {
    attachmentMismatch: 'An image carries another identity than this patient’s.',
    attachmentInUse: 'A round photo is already in another request. Remove it and send again.',
    tooManyAttachments: ({ limit }: Details) =>
      `A request takes at most ${limit} photos, ${limit} files and ${limit} series.`,
    tooManyStagedAttachments: 'Too many unsent images. Send or discard some drafts or round items.',
    unsupportedFile: ({ fileName = 'This file' }: Details) =>
      `${fileName} is neither a PDF nor a JPEG.`,
    fileTooLarge: ({ fileName }: Details) => `${fileName} is larger than 25 MB.`,
    invalidPhoto: 'This photo is damaged. Take or choose it again.',
    checksumMismatch: 'The upload was damaged on the way. The copy on this device is kept.',
  },
  fr: {
    attachmentMismatch: 'Une image porte une autre identité que celle de ce patient.',
    attachmentInUse:
      'Une photo de tournée est déjà dans une autre demande. Retirez-la, puis renvoyez.',
    tooManyAttachments: ({ limit }) =>
      `Une demande accepte au plus ${limit} photos, ${limit} fichiers et ${limit} séries.`,
    tooManyStagedAttachments:
      'Trop d’images en attente. Envoyez ou supprimez des brouillons ou des fiches de tournée.',
    unsupportedFile: ({ fileName = 'Ce fichier' }) => `${fileName} n’est ni un PDF ni un JPEG.`,
    fileTooLarge: ({ fileName }) => `${fileName} dépasse 25 Mo.`,
    invalidPhoto: 'Cette photo est endommagée. Reprenez-la ou choisissez-en une autre.',
    checksumMismatch: 'Le transfert a été altéré. La copie sur cet appareil est conservée.',
  },
});

export const attachmentCommandLabels = defineStrings({
  en: { addAttachment: 'Photo or file' },
  fr: { addAttachment: 'Photo ou fichier' },
});
