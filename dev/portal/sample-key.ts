export const SAMPLE_PORTAL_KEY = 'tele_portal_sample-key-that-protects-nothing-0001';
