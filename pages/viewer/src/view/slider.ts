import type { SliceNavigator } from '../state/navigator';
import { watchState, type ViewerStore } from '../state/store';
import { getElement, setAttributes, setText } from './dom';

/** The slice slider, its counter and the progress bar. */
export function mountSlider(store: ViewerStore, navigator: SliceNavigator): void {
  const slider = getElement<HTMLInputElement>('#slider');
  const progressBar = getElement('#progress');
  slider.addEventListener('input', () => navigator.goToFrame(slider.valueAsNumber - 1));

  watchState(store, ['stack', 'requestedIndex'], ({ stack, requestedIndex }) => {
    const frameCount = stack?.frames.length ?? 1;
    slider.disabled = frameCount === 1;
    slider.max = String(frameCount);
    slider.valueAsNumber = requestedIndex + 1;
  });

  watchState(store, ['slice'], ({ slice }) => {
    const text = slice ? `${slice.frame.index + 1} / ${slice.stack.frames.length}` : '';
    setText(getElement('#counter'), text);
  });

  watchState(store, ['progress'], ({ progress }) => {
    setAttributes(progressBar, { 'aria-valuenow': Math.floor(progress.total * 100) });
    progressBar.style.setProperty('--previews', String(progress.previews));
    progressBar.style.setProperty('--total', String(progress.total));
  });
}
