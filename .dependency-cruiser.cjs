const SHIPPED = '^(contract|server|app|pages)/';
const TEST_FILE = '\\.test\\.tsx?$';

/** Native packages that only draw. Every other native package is a device library. */
const UI_PACKAGES = 'react-native-(safe-area-context|screens|svg|web)/';

function forbid(name, from, to) {
  const pathNot = [TEST_FILE, ...(from.pathNot ?? [])];
  return { name, severity: 'error', from: { ...from, pathNot }, to };
}

module.exports = {
  forbidden: [
    forbid(
      'contract-is-self-contained',
      { path: '^contract/' },
      { pathNot: ['^contract/', 'node_modules/(zod|xstate)/'] },
    ),
    forbid(
      'workspaces-share-only-the-contract',
      { path: '^(server|app|pages/[^/]+)/' },
      { path: '^(server|app|pages)/', pathNot: ['^$1/', '^pages/bridge/'] },
    ),
    forbid(
      'server-platform-imports-no-feature',
      { path: '^server/src/platform/' },
      { path: '^server/src/(?!platform/)' },
    ),
    forbid(
      'app-foundation-imports-no-feature',
      { path: '^app/src/(sync|device|ui|i18n|runtime)/' },
      { path: '^app/src/(features|shell)/' },
    ),
    forbid('no-cycles', { path: SHIPPED }, { circular: true }),
    forbid(
      'only-phone-adapters-import-device-libraries',
      { path: '^app/', pathNot: ['^app/(src/device/phone|modules)/'] },
      {
        path: `^app/modules/|node_modules/(?!${UI_PACKAGES})(react-native-|@react-native-|@op-engineering/|@bugsnag/react-native)`,
      },
    ),
    forbid(
      'only-entry-points-construct-device-adapters',
      { path: '^app/src/', pathNot: ['^app/src/device/(phone|browser)/'] },
      { path: '^app/src/device/(phone|browser)/' },
    ),
    forbid(
      'only-entry-points-construct-server-adapters',
      { path: '^server/src/', pathNot: ['^server/src/production/', '/adapters/'] },
      { path: '^server/src/.*/adapters/' },
    ),
    forbid(
      'shipped-code-imports-no-stand-in',
      { path: SHIPPED },
      { path: '^(dev|test|bench|scripts)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server/dist|app/android|app/ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
