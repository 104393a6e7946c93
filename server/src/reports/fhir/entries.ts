import { randomUUID } from 'node:crypto';
import type { BundleEntry, Resource } from '@medplum/fhirtypes';

export const LOINC = 'http://loinc.org';
export const HL7_CODE_SYSTEMS = 'http://terminology.hl7.org/CodeSystem';

export interface EntryReference {
  reference: string;
}

export class BundleEntries {
  readonly entries: BundleEntry[] = [];

  /** A resource with the `id` of an earlier one is not added again. */
  addResource(resource: Resource): EntryReference {
    const { id = randomUUID() } = resource;
    const fullUrl = `urn:uuid:${id}`;
    if (!this.entries.some((entry) => entry.fullUrl === fullUrl)) {
      this.entries.push({ fullUrl, resource: { ...resource, id } });
    }
    return { reference: fullUrl };
  }
}

/** The same in every export, so that a receiver can recognise a record that it already has. */
export function buildIdentifier(id: string): { system: string; value: string } {
  return { system: 'urn:ietf:rfc:3986', value: `urn:uuid:${id}` };
}

/** FHIR forbids an empty array. */
export function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}
