// The allowed import directions.

const MOBILE = '^packages/mobile/src';
const SERVER = '^packages/server/src';

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

/** Each layer may import only the layers after it. Type imports are exempt. */
function createLayerRules(root, layers) {
  return layers.slice(1).map((layer, index) =>
    forbidImports(
      'layer-imports-higher-layer',
      { path: `${root}/(${layer})/` },
      {
        path: `${root}/(${layers.slice(0, index + 1).join('|')})/`,
        dependencyTypesNot: ['type-only'],
      }
    )
  );
}

module.exports = {
  forbidden: [
    forbidImports(
      'cycle',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }
    ),
    forbidImports(
      'release-imports-tooling',
      { path: '^packages/' },
      { path: '^(dev|e2e|bench)/' }
    ),
    forbidImports(
      'package-imports-sibling',
      { path: '^packages/([^/]+)/' },
      { path: '^packages/', pathNot: '^packages/($1|shared)/' }
    ),

    ...createLayerRules(MOBILE, [
      'navigation',
      'screens',
      'hooks',
      'stores',
      'services',
      'helpers',
      'ports',
    ]),
    forbidImports(
      'component-imports-state',
      { path: `${MOBILE}/components/` },
      {
        path: `${MOBILE}/(navigation|screens|hooks|stores|services|context/AppContext)|@react-navigation`,
      }
    ),
    forbidImports(
      'state-imports-views',
      { path: `${MOBILE}/(stores|services)/` },
      { path: `${MOBILE}/(components|context)/|node_modules/react(-native)?/` }
    ),
    forbidImports(
      'adapter-imported-outside-entry',
      { pathNot: `^packages/mobile/index\\.js$|${MOBILE}/native/` },
      { path: `${MOBILE}/native/` }
    ),
    forbidImports(
      'native-library-imported-outside-adapters',
      { pathNot: `${MOBILE}/native/|metro\\.config` },
      {
        path: 'node_modules/(@react-native-(async-storage|clipboard|community|google-signin)|@sentry|react-native-(config|device-info|keychain|localize|maps|pdf|webview))/',
      }
    ),

    ...createLayerRules(SERVER, [
      'routes|jobs|cli',
      'middleware',
      'realtime',
      'services',
      'database|config',
    ]),
    forbidImports(
      'service-imports-http',
      { path: `${SERVER}/services/` },
      { path: '^(node:)?http$|node_modules/(@types/)?express/' }
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: {
      path: '__tests__|^packages/[^/]+/(test|dist|android|ios)/|^dev/preview/dist/',
    },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
