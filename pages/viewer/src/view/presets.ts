import type { DisplayWindow } from '@tele/contract/archive';
import { getMiddleFrame } from '../loading/stack';
import { watchState, type ViewerStore } from '../state/store';
import { STRINGS, type Strings } from '../strings';
import { getElement, setAttributes, setText } from './dom';

/** In HU. The preset without a window restores the series' own. */
const PRESETS: { name: keyof Strings['presetNames']; window?: DisplayWindow }[] = [
  { name: 'original' },
  { name: 'brain', window: { width: 80, level: 40 } },
  { name: 'stroke', window: { width: 40, level: 40 } },
  { name: 'softTissue', window: { width: 400, level: 40 } },
  { name: 'lung', window: { width: 1500, level: -600 } },
  { name: 'bone', window: { width: 2500, level: 480 } },
  { name: 'angio', window: { width: 600, level: 170 } },
];

export function mountPresets(store: ViewerStore): void {
  for (const { name, window } of PRESETS) {
    const button = getElement('#presets').appendChild(document.createElement('button'));
    button.addEventListener('click', () => store.setState({ customWindow: window }));

    watchState(
      store,
      ['stack', 'customWindow', 'language'],
      ({ stack, customWindow, language }) => {
        const isHounsfield = stack !== undefined && getMiddleFrame(stack).format.isHounsfield;
        const isActive =
          customWindow?.width === window?.width && customWindow?.level === window?.level;
        button.hidden = window !== undefined && !isHounsfield;
        setText(button, STRINGS[language].presetNames[name]);
        setAttributes(button, { 'aria-pressed': isActive });
      },
    );
  }
}
