import type { Language } from '@tele/contract/common';
import { formatDecimal, formatWindow } from '@tele/contract/viewer';
import type { Frame, Stack } from '../loading/stack';
import { getWindow, isPreview } from '../state/slice';
import { watchState, type ViewerState, type ViewerStore } from '../state/store';
import { STRINGS } from '../strings';
import { getElement, joinParts, setText } from './dom';
import { EDGES, getSideMarkers } from './side-markers';

/** The texts over the image. Hiding the tags keeps the side markers and the warnings. */
export function mountOverlay(store: ViewerStore): void {
  watchState(store, ['areTagsVisible'], ({ areTagsVisible }) => {
    getElement('#tags').hidden = !areTagsVisible;
  });

  watchState(store, ['stack', 'language'], ({ stack, language }) => {
    setText(getElement('#series-tags'), stack ? formatSeriesTags(stack) : '');
    setText(getElement('#study-tags'), stack ? formatStudyTags(stack, language) : '');
  });

  watchState(store, ['slice', 'language'], ({ slice, language }) => {
    setText(getElement('#frame-tags'), slice ? formatFrameTags(slice.frame, language) : '');
    const markers = getSideMarkers(slice?.frame.format.orientation, STRINGS[language].sides);
    for (const edge of EDGES) setText(getElement(`#${edge}-marker`), markers?.[edge] ?? '');
  });

  watchState(store, ['slice', 'customWindow', 'language'], (state) => {
    setText(getElement('#window-tags'), formatWindowTags(state));
  });

  watchState(store, ['slice', 'requestedIndex', 'tool', 'language'], (state) => {
    setText(getElement('#warnings'), formatWarnings(state));
  });

  watchState(store, ['slice', 'fault', 'language'], ({ slice, fault, language }) => {
    const strings = STRINGS[language];
    const loadingText = slice ? '' : strings.loading;
    setText(getElement('#status'), fault ? strings.faults[fault] : loadingText);
  });
}

function formatSeriesTags({ series, label }: Stack): string {
  return joinParts([joinParts([series.modality, label], ' · '), series.description], '\n');
}

function formatStudyTags({ series }: Stack, language: Language): string {
  const date =
    series.studyDate &&
    new Date(series.studyDate).toLocaleDateString(language === 'en' ? 'en-GB' : language, {
      dateStyle: 'medium',
      timeZone: 'UTC',
    });
  return joinParts([date, series.studyTime], '\n');
}

function formatFrameTags(frame: Frame, language: Language): string {
  const strings = STRINGS[language];
  const { instanceNumber, positionMm } = frame;
  const { sliceThicknessMm } = frame.format;
  return joinParts(
    [
      instanceNumber !== null && strings.instance(instanceNumber),
      positionMm !== null && strings.position(formatDecimal(positionMm, language)),
      sliceThicknessMm !== null && strings.thickness(formatDecimal(sliceThicknessMm, language)),
    ],
    '\n',
  );
}

function formatWindowTags(state: Pick<ViewerState, 'slice' | 'customWindow' | 'language'>): string {
  const { slice, customWindow, language } = state;
  if (!slice) return '';
  const { columns, rows, sampleType } = slice.frame.format;
  const windowText = formatWindow(getWindow(slice, customWindow), language);
  return joinParts([`${columns} × ${rows}`, sampleType !== 'rgb8' && windowText], '\n');
}

function formatWarnings(
  state: Pick<ViewerState, 'slice' | 'requestedIndex' | 'tool' | 'language'>,
): string {
  const { slice, requestedIndex, tool, language } = state;
  if (!slice) return '';
  const strings = STRINGS[language];
  const { index, format } = slice.frame;
  return joinParts(
    [
      index !== requestedIndex && strings.loadingSlice(requestedIndex + 1),
      isPreview(slice) && strings.preview,
      format.isLossy && strings.lossy,
      tool === 'length' && !format.pixelSpacingMm && strings.noSpacing,
    ],
    '\n',
  );
}
