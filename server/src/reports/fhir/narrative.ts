import type { Narrative } from '@medplum/fhirtypes';
import { compact } from 'es-toolkit/array';
import { escape } from 'es-toolkit/string';
import { splitParagraphs } from '../paragraphs';
import type { Section } from '../sections';

export function buildNarrative({ fields, pictures }: Section): Narrative {
  const paragraphs = [
    ...fields.map(
      ({ label, value, note }) =>
        `<b>${escape(label)}</b><br/>${convertToXhtml(compact([value, note]).join('\n'))}`,
    ),
    ...pictures.map(({ caption }) => convertToXhtml(caption)),
  ];
  const content = paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('');
  return {
    status: 'additional',
    div: `<div xmlns="http://www.w3.org/1999/xhtml">${content}</div>`,
  };
}

function convertToXhtml(text: string): string {
  return splitParagraphs(text).map(escape).join('<br/>');
}
