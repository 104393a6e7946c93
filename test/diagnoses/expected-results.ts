/** Queries with the code that must come first, in the core list and in the full release alike. */
export const EXPECTED_FIRST_RESULTS = [
  ['ischemic stroke', '8B11'],
  ['ischaemic stroke', '8B11'],
  ['8b11', '8B11'],
  ['stroke', '8B11'],
  ['TIA', '8B10'],
  ['AIT', '8B10'],
  ['AVC', '8B11'],
  ['AVC ischémique', '8B11'],
  ['infarctus cerebral', '8B11'],
  ['ischemic storke', '8B11'],
  ['subarachnoid hemorrhage', '8B01'],
  ['mélanome', '2C30'],
  ['melanoam', '2C30'],
  ['psoriasys', 'EA90'],
  ['bcc', '2C32'],
  ['intracerebral ha', '8B00'],
];
