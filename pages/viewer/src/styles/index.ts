import controls from './controls.css?inline';
import layout from './layout.css?inline';
import stage from './stage.css?inline';

/** A linked sheet would cost a connection before the first slice, and the CSP forbids `<style>`. */
export function applyStyles(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(layout + stage + controls);
  document.adoptedStyleSheets = [sheet];
}
