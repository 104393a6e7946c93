/** One labelled value of the report. */
export interface Field {
  label: string;
  value: string;
  /** A secondary line, such as an author or a time. */
  note?: string;
  isEmphasized?: boolean;
}

export type OptionalField = Omit<Field, 'value'> & { value: string | null | undefined };

export function omitEmptyFields(fields: OptionalField[]): Field[] {
  return fields.filter((field): field is Field => Boolean(field.value));
}
