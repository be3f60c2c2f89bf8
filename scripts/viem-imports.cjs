const { readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const { dirname, join } = require('node:path');

const BARREL = join(dirname(require.resolve('viem/package.json')), '_esm/utils/index.js');

/** The file behind each name that `viem/utils` re-exports. */
const FILES = new Map(
  [...readFileSync(BARREL, 'utf8').matchAll(/export \{([^}]+)\} from '([^']+)'/g)].flatMap(
    ([, names, file]) => names.split(',').map((name) => [name.trim(), file]),
  ),
);

/**
 * A Babel plugin that points each import from `viem/utils` at its own file. Metro bundles everything that a
 * barrel names, and this one names wallets, key derivation and three more copies of noble.
 */
module.exports = function viemImports({ types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers, importKind } = path.node;
        if (source.value !== 'viem/utils' || importKind === 'type') return;
        const values = specifiers.filter((specifier) => specifier.importKind !== 'type');
        const files = values.map((specifier) => FILES.get(specifier.imported?.name));
        if (files.includes(undefined)) throw path.buildCodeFrameError('Import viem/utils by name.');
        path.replaceWithMultiple(
          values.map((specifier, index) =>
            types.importDeclaration(
              [specifier],
              types.stringLiteral(createRequire(BARREL).resolve(files[index])),
            ),
          ),
        );
      },
    },
  };
};
