import { screen } from '@testing-library/react-native';
import { features } from '../../app/src/shell/features';
import { startRegion, type TestRegion } from '../support/region';
import { registerOperatingSystem } from './support/operating-system';
import { startPhoneApp, type PhoneApp } from './support/phone-app';
import { insertSampleRecords, type SampleRecords } from './support/sample-records';
import { expectedTextsByAdminSection, visitsByAccount } from './support/screen-visits';

const tabNames = features.flatMap(({ tabs = {} }) => Object.keys(tabs));
const screenNames = features.flatMap(({ screens = {} }) => Object.keys(screens));

let region: TestRegion;
let records: SampleRecords;

registerOperatingSystem();
beforeAll(async () => {
  region = await startRegion();
  records = await insertSampleRecords(region);
});
afterAll(() => region.stop());

/** A browser displays such a string. A phone drops it. */
function listStringsOutsideText(nodes = [screen.toJSON()].flat()): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : listStringsOutsideText(node.children ?? []);
  });
}

test('every tab and screen of the feature list is visited', () => {
  const visitedNames = Object.values(visitsByAccount)
    .flat()
    .map(([name]) => name);
  expect(new Set(visitedNames)).toEqual(new Set([...tabNames, ...screenNames]));
});

test('every administration section of the feature list is visited', () => {
  const sectionNames = features
    .flatMap(({ adminSections = [] }) => adminSections)
    .map(({ name }) => name);
  expect(new Set(Object.keys(expectedTextsByAdminSection))).toEqual(new Set(sectionNames));
});

describe.each(Object.entries(visitsByAccount))('signed in as %s', (account, visits) => {
  let app: PhoneApp;
  beforeAll(async () => {
    app = await startPhoneApp(region, account);
  });
  afterAll(() => app.stop());

  for (const [name, expectedText, buildParams, prepareApp] of visits) {
    test(`${name} shows ${expectedText}`, async () => {
      await prepareApp?.(app, records);
      if (tabNames.includes(name)) app.openScreen('Tabs', { screen: name });
      else app.openScreen(name, buildParams?.(records));

      await screen.findAllByText(expectedText);
      expect(listStringsOutsideText()).toEqual([]);
    });
  }
});
