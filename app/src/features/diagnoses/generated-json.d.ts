// Lets tsc run before `npm run icd11` has written the file, and without parsing its megabytes.
declare module '*.generated.json' {
  const value: unknown;
  export default value;
}
