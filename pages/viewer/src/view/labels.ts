import { watchState, type ViewerStore } from '../state/store';
import { STRINGS } from '../strings';
import { getElement, setAttributes, setText } from './dom';

/** Words the fixed elements of index.html. */
export function mountLabels(store: ViewerStore): void {
  watchState(store, ['language'], ({ language }) => {
    const strings = STRINGS[language];
    const texts = {
      '#browse-tool span': strings.toolNames.browse,
      '#window-tool span': strings.toolNames.window,
      '#length-tool span': strings.toolNames.length,
      '#probe-tool span': strings.toolNames.probe,
      '#tags-toggle span': strings.tags,
      '#series-toggle span': strings.series,
      '#pin span': strings.pin,
      '#clear-length': strings.clearLength,
      '#reset-zoom': strings.resetZoom,
    };
    const accessibleNames = {
      '#stage': strings.image,
      '#slider': strings.slice,
      '#progress': strings.progress,
      '#presets': strings.presets,
      '#toolbar': strings.tools,
      '#series-list': strings.series,
    };

    document.documentElement.lang = language;
    document.title = strings.title;
    for (const [selector, text] of Object.entries(texts)) setText(getElement(selector), text);
    for (const [selector, name] of Object.entries(accessibleNames)) {
      setAttributes(getElement(selector), { 'aria-label': name });
    }
  });
}
